import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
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
