import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

// import/no-cycle parses every file a second time, and passes over imports of types.

const APP = join(import.meta.dirname, '../../mobile');
const DOMAIN = join(import.meta.dirname, '../../domain');
const ENDINGS = ['.ts', '.tsx', '/index.ts'];
const STATIC_IMPORT = /^(?:import|export)\b[^;]*?\bfrom '([^']+)'/gm;

/** Other packages are left out, since imports between them run one way. */
function resolve(importer, name) {
  if (!/^(\.|@\/)/.test(name)) return [];
  const stem = name.startsWith('@/') ? join(APP, name.slice(2)) : join(dirname(importer), name);
  return ENDINGS.map((ending) => stem + ending).filter((file) => existsSync(file));
}

/** A right's definition is typed by the rules that read it, so in domain/ only imports of values count. */
function counts(importer, statement) {
  return !(importer.startsWith(DOMAIN) && /^\w+ type /.test(statement));
}

const known = new Map();

function importsOf(file) {
  if (!known.has(file)) {
    const names = [...readFileSync(file, 'utf8').matchAll(STATIC_IMPORT)].filter(([statement]) =>
      counts(file, statement),
    );
    known.set(
      file,
      names.flatMap(([, name]) => resolve(file, name)),
    );
  }
  return known.get(file);
}

function shortestWay(starts, goal) {
  const ways = new Map(starts.map((file) => [file, [file]]));
  for (const [file, way] of ways) {
    if (file === goal) return way;
    for (const next of importsOf(file)) if (!ways.has(next)) ways.set(next, [...way, next]);
  }
}

export const noImportCircle = {
  create: (context) => ({
    'ImportDeclaration, ExportAllDeclaration, ExportNamedDeclaration[source]'(node) {
      if (!counts(context.filename, context.sourceCode.getText(node))) return;
      const way = shortestWay(resolve(context.filename, node.source.value), context.filename);
      const files = way?.map((file) => relative(context.cwd, file));
      if (files) context.report({ node, message: `This import leads back here: ${files.join(' → ')}` });
    },
  }),
};
