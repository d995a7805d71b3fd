const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

/** The contract, with the types that no schema describes, and the code that puts replies in the cache. */
const SOURCES = ['domain', 'mobile/hooks', 'mobile/lib', 'mobile/services'];

/** A hash of all that decides the shape of cached replies. The app discards a cache made under another. */
module.exports = (root = join(__dirname, '..')) => {
  const hash = createHash('sha256');
  for (const folder of SOURCES) {
    const files = readdirSync(join(root, folder), { recursive: true }).sort();
    for (const file of files.filter((name) => /^(?!node_modules).*(?<!\.test)\.tsx?$/.test(name)))
      hash.update(readFileSync(join(root, folder, file)));
  }
  return hash.digest('hex');
};
