import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { rnw } from 'vite-plugin-rnw';
import svgr from 'vite-plugin-svgr';

// Babel is most of the build's time, so it sees only the code that needs it.
const HAS_WORKLETS =
  /\/app\/src\/view\/|react-native-(reanimated|worklets|gesture-handler|keyboard-controller)/;

export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  plugins: [
    svgr({ include: '**/*.svg' }),
    rnw({
      babel: id => ({ plugins: HAS_WORKLETS.test(id) ? ['react-native-worklets/plugin'] : [] }),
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
