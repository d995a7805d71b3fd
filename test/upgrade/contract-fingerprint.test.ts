import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const require = createRequire(import.meta.url);
const fingerprintContract = require('../../mobile/fingerprintContract.js');

test("a phone build carries a fingerprint that follows the contract, and not the contract's tests", () => {
  expect(require('../../mobile/app.config.js').extra.contractFingerprint).toBe(fingerprintContract());

  const root = mkdtempSync(join(tmpdir(), 'mohar-contract-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const folder of ['domain/matters', 'mobile/hooks', 'mobile/lib', 'mobile/services'])
    mkdirSync(join(root, folder), { recursive: true });
  function after(file, text) {
    writeFileSync(join(root, 'domain/matters', file), text);
    return fingerprintContract(root);
  }
  const first = after('contract.ts', 'title: reply.text');
  expect(after('contract.test.ts', 'a test')).toBe(first);
  expect(after('contract.ts', 'title: reply.phrase')).not.toBe(first);
});
