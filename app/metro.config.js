const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const expo = require('expo/metro-config');
const { join } = require('node:path');

const expoConfig = expo.getDefaultConfig(__dirname);
const { resolver, transformer } = expoConfig;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = mergeConfig(getDefaultConfig(__dirname), expoConfig, {
  // Expo moves this to the workspace's root, where the native builds would not find index.js.
  server: { unstable_serverRoot: __dirname },
  // The address is written into compiled modules, which Metro would otherwise reuse.
  cacheVersion: serverUrl,
  resolver: {
    ...resolver,
    assetExts: resolver.assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...resolver.sourceExts, 'svg'],
    // React Native's own commands do not read the `@/` alias from tsconfig.json.
    resolveRequest(context, name, platform) {
      const target = name.startsWith('@/') ? join(__dirname, 'src', name.slice(2)) : name;
      return context.resolveRequest(context, target, platform);
    },
  },
  transformer: {
    ...transformer,
    babelTransformerPath: require.resolve('react-native-svg-transformer/expo'),
    // Every bundle passes here with its mode, whether Gradle, Xcode or a script asked for it.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !(serverUrl.startsWith('https://') && URL.canParse(serverUrl))) {
        throw new Error(
          `A release build needs EXPO_PUBLIC_SERVER_URL to be the server's https:// address, not "${serverUrl}".`,
        );
      }
      return transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
