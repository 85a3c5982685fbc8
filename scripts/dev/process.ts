/** One process of the sandbox server, from its start as a spare to its end. */
import { fork } from 'node:child_process';
import { once } from 'node:events';

// A server that is stuck in a loop never hears that it should stop.
const KILL_AFTER_MS = 3000;

export interface ServerProcess {
  /** Runs the bundle as it is now. */
  start(): void;
  /** Resolves once it is serving or has ended. */
  settled: Promise<void>;
  stop(): Promise<void>;
}

export function spareProcess(env: NodeJS.ProcessEnv): ServerProcess {
  const child = fork('scripts/dev/spare.js', ['serve', '--sandbox'], {
    env,
    execArgv: [],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    // Out of Ctrl-C's reach, because a server that is told twice to stop skips its shutdown.
    detached: process.platform !== 'win32',
  });
  const ended = once(child, 'exit');
  const reportCrash = () => console.error('The server has ended. The next save starts it again.');
  child.once('exit', reportCrash);
  return {
    start: () => child.send('start', error => error && reportCrash()),
    settled: new Promise(resolve => {
      child.once('exit', () => resolve());
      child.stdout?.on('data', (text: Buffer) => {
        process.stdout.write(text);
        if (text.includes('running at')) {
          resolve();
        }
      });
    }),
    async stop() {
      child.off('exit', reportCrash);
      if (child.connected) {
        child.disconnect();
      }
      const patience = setTimeout(() => child.kill('SIGKILL'), KILL_AFTER_MS);
      await ended;
      clearTimeout(patience);
    },
  };
}
