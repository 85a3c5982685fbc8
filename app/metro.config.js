const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const expo = require('expo/metro-config');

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
