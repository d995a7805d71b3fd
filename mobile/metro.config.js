const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in browsers.
config.resolver.assetExts.push('wasm');
// In browsers a module runs when it is first used, so one wanted for its effect needs a bare `import 'name'`.
// Phones keep Expo's default: inlining reorders libraries' effects, and only the web bundle is run by tests.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
