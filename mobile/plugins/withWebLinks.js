// Android cannot leave a path out, and /api must stay with the browser, so each screen's first segment is named.
const SCREEN_PATHS =
  'alerts book-call brand-checkout calls chat check-name checkout classes clients console contact copies deadlines documents help inbox intake legal matters more news notifications packages renewals spending tasks team vault watch what-to-protect';

/** Lets a link in an e-mail or a calendar open the app, once the server's address vouches for it. */
module.exports = function withWebLinks(config) {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address?.startsWith('https://')) return config;
  const host = new URL(address).hostname;
  const data = SCREEN_PATHS.split(' ').map((path) => ({ scheme: 'https', host, pathPrefix: `/${path}` }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
};
