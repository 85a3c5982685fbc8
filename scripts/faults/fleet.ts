import { launchCli, serving } from '../lib/cli.ts';
import { FEE_MINOR } from './journal.ts';

export interface ApiProcess extends ReturnType<typeof launchCli> {
  /** Set while it takes requests. */
  url?: string;
  acknowledgedWrites: number;
}

/** API processes on one database. Only one that the run itself kills is ever started again. */
export function startFleet(size: number, databaseUrl: string) {
  const env = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    DEMO_DATA: 'off',
    RATE_LIMITS: 'off',
    GRANT_REFUND_REQUESTS: 'on',
    DAILY_FEE_MINOR: String(FEE_MINOR),
  };
  let removed = false;

  function launch(): ApiProcess {
    const api: ApiProcess = {
      ...launchCli(['serve', '--sandbox'], { env }),
      acknowledgedWrites: 0,
    };
    serving(api).then(
      ({ url }) => (api.url = url),
      () => undefined,
    );
    api.ended.then(({ code, stderr }) => {
      if (!api.child.killed && code !== 0) {
        throw new Error(`An API process ended by itself:\n${stderr.slice(-2000)}`);
      }
    });
    return api;
  }

  function kill(api: ApiProcess) {
    api.url = undefined;
    return api.stop('SIGKILL');
  }

  const processes = Array.from({ length: size }, launch);
  return {
    processes,
    async killAndReplace(api: ApiProcess) {
      await kill(api);
      if (!removed) {
        processes[processes.indexOf(api)] = launch();
      }
    },
    remove() {
      removed = true;
      return Promise.all(processes.map(kill));
    },
  };
}

export type Fleet = ReturnType<typeof startFleet>;
