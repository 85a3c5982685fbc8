import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';

export interface Check {
  name: string;
  command: string;
  /** An earlier check that has to end before this one starts. */
  after?: Check;
}

async function passes(command: string, output: Writable): Promise<boolean> {
  const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  for (const stream of [child.stdout, child.stderr]) {
    // Not piped, as that would stall the child while its output waits to be shown.
    stream.on('data', chunk => output.write(chunk));
  }
  const [code] = await once(child, 'close');
  output.end();
  return code === 0;
}

/** Runs the checks at once, and shows their output one after another. Gives those that failed. */
export async function runSideBySide(checks: Check[]): Promise<Check[]> {
  const runs = new Map<Check, { output: PassThrough; passed: Promise<boolean> }>();
  for (const check of checks) {
    const output = new PassThrough();
    const turn = Promise.resolve(check.after && runs.get(check.after)?.passed);
    runs.set(check, { output, passed: turn.then(() => passes(check.command, output)) });
  }

  const failed = [];
  for (const [check, { output, passed }] of runs) {
    console.log(`\n── ${check.name}`);
    for await (const chunk of output) {
      process.stdout.write(chunk);
    }
    if (!(await passed)) {
      failed.push(check);
    }
  }
  return failed;
}
