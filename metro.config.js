const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const REDIRECTS = {
  // Metro cannot follow the UMD entry's requires, so on a phone the parser would be missing.
  'jsonc-parser': 'jsonc-parser/lib/esm/main.js',
  // Paper would otherwise ship a 1.3 MB icon font that the app never draws.
  '@expo/vector-icons/MaterialCommunityIcons': '@expo/vector-icons/Ionicons',
};

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, Object.hasOwn(REDIRECTS, name) ? REDIRECTS[name] : name, platform);

module.exports = config;
