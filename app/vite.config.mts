import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import svgr from 'vite-plugin-svgr';

// Babel is most of the build's time, so it sees only the code that needs it.
const HAS_WORKLETS =
  /\/app\/src\/view\/|react-native-(reanimated|worklets|gesture-handler|keyboard-controller)/;

/** A browser has no UI thread, so it needs no copy of each worklet's source. */
const WORKLETS_ON_WEB = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  // Drops Expo's branch for Node, whose `eval` would stop the minifier from shortening any name.
  define: { 'typeof window': '"object"' },
  resolve: { tsconfigPaths: true },
  plugins: [
    svgr({ include: '**/*.svg' }),
    rnw({
      babel: id => ({ plugins: HAS_WORKLETS.test(id) ? [WORKLETS_ON_WEB] : [] }),
    }),
    // Builds the worker alone. The page registers it, and the server writes the manifest.
    VitePWA({
      strategies: 'injectManifest',
      srcDir: 'worker',
      filename: 'worker.ts',
      injectRegister: false,
      manifest: false,
      integration: { configureCustomSWViteBuild: config => void (config.logLevel = 'warn') },
      injectManifest: {
        rollupFormat: 'iife',
        // What a first visit has loaded anyway. The rest is fetched when needed, and kept for a year.
        globPatterns: ['assets/{index,favicon}-*.{js,css,svg}', 'assets/dm-sans-latin-?00-*.woff2'],
        maximumFileSizeToCacheInBytes: 5_000_000,
      },
    }),
    compression({ algorithms: ['brotliCompress', 'gzip'] }),
  ],
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // The server's content security policy allows no data: fonts or sounds.
    assetsInlineLimit: 0,
    // One bundle, so that every screen still opens after the signal is lost.
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
  },
});
