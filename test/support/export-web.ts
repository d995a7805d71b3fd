import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { runExpo } from '@mohar/dev/expo';
import { finishWebBuild } from '@mohar/server/finish-web-build';

export const WEB_ROOT = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Builds the app for the browser tests. REUSE_WEB_BUILD=1 keeps the last build. */
export default async function exportWeb() {
  if (process.env.REUSE_WEB_BUILD) return;
  // With no API address the app calls its own origin, so each test server can serve the one build.
  const expo = runExpo(
    ['export', '--platform', 'web', '--output-dir', WEB_ROOT],
    { EXPO_PUBLIC_API_URL: '' },
    ['ignore', 'ignore', 'inherit'],
  );
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The web build failed');
  await finishWebBuild(WEB_ROOT);
}
