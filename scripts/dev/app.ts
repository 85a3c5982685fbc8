/** Vite's development server, which passes on to the sandbox every request that is not for the app. */
import { existsSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { isAppPath } from '@vendor-wallet/contract';
import { createServer, type Plugin, type ProxyOptions, type ViteDevServer } from 'vite';
import { LOOPBACK, type RestartableServer } from './server.ts';

const SERVER_SOURCES = ['server/src', 'server/migrations', 'contract/src'].map(dir => resolve(dir));
const NOT_VITES_OWN_PATH = '^/(?!@|__|node_modules/)';
// In development, Expo looks for Metro at these paths.
const METRO_SOCKETS = ['/hot', '/message'];

const isServerSource = (file: string) =>
  SERVER_SOURCES.some(dir => file.startsWith(dir + sep)) &&
  /(?<!\.test)\.(ts|json|sql)$/.test(file);

const restartOnSave = (server: RestartableServer): Plugin => ({
  name: 'restart-server-on-save',
  configureServer({ watcher }) {
    watcher.add(SERVER_SOURCES).on('all', (event, file) => {
      if (isServerSource(file)) {
        server.restart();
      }
      if (event === 'change' && file.endsWith('.sql')) {
        console.log(
          'A migration runs only once. To run it again, stop and delete the data folder.',
        );
      }
    });
  },
});

const proxyTo = (server: RestartableServer): ProxyOptions => ({
  target: server.url,
  ws: true,
  async bypass({ url = '/' }) {
    if (METRO_SOCKETS.includes(url)) {
      return false;
    }
    if (isAppPath(url)) {
      return '/index.html';
    }
    if (existsSync(join('app/web', url.replace(/\?.*/, '')))) {
      return url;
    }
    // A request waits for a restart, so that the app does not take it for a lost signal.
    await server.settled();
  },
});

export async function serveApp(server: RestartableServer): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: 'app/vite.config.mts',
    clearScreen: false,
    plugins: [restartOnSave(server)],
    server: { host: LOOPBACK, proxy: { [NOT_VITES_OWN_PATH]: proxyTo(server) } },
  });
  return vite.listen();
}
