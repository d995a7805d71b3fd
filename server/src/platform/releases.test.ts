import { RELEASE, RELEASE_HEADER } from '@mohar/domain/contract/release';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };

const server = await serverForFile();

test.each([
  ['this release', RELEASE, 200],
  ['a later one', '0.10.0', 200],
  ['no release, as a script or a 0.1.0 phone does', null, 200],
  ['one that is too old', '0.1.9', 426],
])('a caller that names %s', async (_case, release, status) => {
  const headers = new Headers({
    authorization: `Bearer ${(await server.applicant()).token}`,
    origin: server.url,
  });
  if (release) headers.set(RELEASE_HEADER, release);
  const response = await fetch(`${server.url}/api/me`, { headers });
  expect(response.status).toBe(status);
  expect((await response.json()).code).toBe(status === 426 ? 'app_too_old' : undefined);
  expect(response.headers.get(RELEASE_HEADER)).toBe(manifest.version);
  expect(response.headers.get('access-control-expose-headers')).toBe(RELEASE_HEADER);
});
