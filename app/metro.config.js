const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = {
  ...config,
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
};
