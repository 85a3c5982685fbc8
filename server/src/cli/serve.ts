import closeWithGrace from 'close-with-grace';
import { DEMO_GUIDE, seedDemo } from '../demo/index.ts';
import { SECOND_MS } from '../platform/clock.ts';
import { openLog } from '../platform/log.ts';
import { readSettings } from '../platform/settings.ts';
import { startServer, type Server } from '../server.ts';

const SHUTDOWN_MS = 20 * SECOND_MS;

/** Serves metrics and the socket for commands, where each applies. Gives functions that stop them. */
async function listenForOperator(server: Server) {
  const { engine, settings } = server.ctx;
  const stops = [];
  try {
    if (settings.metricsPort) {
      stops.push(await (await import('./metrics.ts')).serveMetrics(server));
    }
  } catch (error) {
    await server.close();
    throw error;
  }
  if (engine.embedded) {
    stops.push(await (await import('./socket.ts')).acceptCommands(server.ctx));
  }
  return stops;
}

export async function serve({ sandbox }: { sandbox?: boolean }): Promise<void> {
  const settings = readSettings(sandbox ? 'sandbox' : 'live', process.env);
  const log = openLog(settings);
  // The gateway module is someone else's code. A promise that it forgets is no reason to stop trade.
  process.on('unhandledRejection', err => log.error({ err }, 'nobody handled a rejected promise'));
  const server = await startServer(settings);
  const stops = await listenForOperator(server);
  const stop = () => Promise.all(stops.map(stopOne => stopOne())).then(server.close);
  closeWithGrace(
    { delay: SHUTDOWN_MS, logger: log, skip: ['unhandledRejection'] },
    async ({ err }) => {
      if (err) {
        log.fatal({ err }, 'stopping after an unexpected error');
      }
      await stop();
    },
  );
  const { demoData } = server.ctx.settings;
  if (demoData) {
    await seedDemo(server.ctx).catch(error => stop().then(() => Promise.reject(error)));
  }
  server.jobs.start();
  console.log(`${settings.marketName} is running at ${server.url}`);
  if (demoData) {
    console.log(DEMO_GUIDE);
  }
}
