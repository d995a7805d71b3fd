import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH in .env.');
  return path;
}

const DISABLED_FEATURES = [
  // Even headless, each new window would spend over a second drawing Chromium's own address bar.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,InitialWebUI,WebUIReloadButton',
  // Each context would start a second renderer and never use it.
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own, so these repeat the ones that keep pages steady and off the network.
  'PaintHolding,DestroyProfileOnBrowserClose,AvoidUnnecessaryBeforeUnloadCheckSync,HttpsUpgrades',
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch,Translate',
];

export const CHROMIUM_ARGS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-gpu',
  '--use-fake-device-for-media-stream=fps=8',
  '--allow-loopback-in-peer-connection',
  '--disable-quic',
];
