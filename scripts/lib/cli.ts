/** The built command line as a child process, for tests, benchmarks and fault runs. */
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

interface Launch {
  /** The only settings that it sees. */
  env?: NodeJS.ProcessEnv;
  cwd?: string;
  file?: string;
}

/** `output` grows as the process prints. */
export function observe(child: ChildProcessWithoutNullStreams) {
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', text => (output[stream] += text));
  }
  const ended = once(child, 'close').then(() => ({
    code: child.exitCode,
    signal: child.signalCode,
    ...output,
  }));

  /** Gives the match once it is printed, and fails if the process ends first. */
  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((found, failed) => {
      const streams = [child.stdout, child.stderr];
      const look = () => {
        const match = pattern.exec(output.stdout) ?? pattern.exec(output.stderr);
        if (match) {
          streams.forEach(stream => stream.off('data', look));
          found(match);
        }
      };
      streams.forEach(stream => stream.on('data', look));
      look();
      ended.then(({ code, stderr }) => failed(new Error(`Ended with code ${code}: ${stderr}`)));
    });

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { child, output, ended, printed, stop };
}

export const launchCli = (
  args: string[],
  { env, cwd, file = resolve('server/dist/cli.js') }: Launch,
) =>
  observe(
    spawn(process.execPath, [file, ...args], { cwd, env: { PATH: process.env.PATH, ...env } }),
  );

/** Resolves once the server is serving. */
export async function serving(running: ReturnType<typeof observe>) {
  const [, url = ''] = await running.printed(/running at (http\S+)\s/);
  return { ...running, url };
}

export const launchServer = (mode: 'sandbox' | 'live', launch: Launch) =>
  serving(launchCli(mode === 'sandbox' ? ['serve', '--sandbox'] : ['serve'], launch));
