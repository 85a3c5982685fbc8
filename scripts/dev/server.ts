/** The sandbox server, which a restart bundles afresh and runs in a new process. */
import { setTimeout as sleep } from 'node:timers/promises';
import { bundleServer, LIBRARIES } from '../lib/bundle.ts';
import { spareProcess, type ServerProcess } from './process.ts';

export const LOOPBACK = '127.0.0.1';

// An editor or Git may write several times for one change.
const GATHER_MS = 60;

export interface RestartableServer {
  url: string;
  restart(): void;
  /** Resolves once the latest restart has brought the server up, or has failed. */
  settled(): Promise<void>;
  stop(): Promise<void>;
}

// Without chunks, each bundle overwrites the last. The spare has every library loaded.
// esbuild prints its errors itself.
const bundles = () =>
  bundleServer('server/dist', { splitting: false, sourcemap: true, external: LIBRARIES }).then(
    () => true,
    () => false,
  );

export function restartableServer(port: number, settings: NodeJS.ProcessEnv): RestartableServer {
  const env = { ...settings, PORT: String(port), HOST: LOOPBACK, METRICS_HOST: LOOPBACK };
  let spare: ServerProcess | undefined;
  let running: ServerProcess | undefined;
  let restarts = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  function prepareSpare(): void {
    if (!isStopped) {
      spare ??= spareProcess(env);
    }
  }

  async function replace(): Promise<void> {
    await sleep(GATHER_MS);
    isQueued = false;
    const isBundled = await bundles();
    if (isStopped) {
      return;
    }
    if (isBundled) {
      await running?.stop();
      running = spare ?? spareProcess(env);
      spare = undefined;
      running.start();
      // Not sooner, or the two would compete for the processor.
      void running.settled.then(prepareSpare);
    } else {
      console.error('The server does not compile. The next save tries again.');
    }
  }

  return {
    url: `http://${LOOPBACK}:${port}`,
    restart() {
      if (!isQueued && !isStopped) {
        isQueued = true;
        restarts = restarts.then(replace);
      }
    },
    settled: () => restarts.then(() => running?.settled),
    async stop() {
      isStopped = true;
      await restarts;
      await Promise.all([running?.stop(), spare?.stop()]);
    },
  };
}
