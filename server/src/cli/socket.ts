/**
 * Only one process may open the embedded database, so a running sandbox carries out commands that
 * arrive on a Unix socket, in a folder that only its owner can enter. Each way it is JSON lines.
 */
import { once } from 'node:events';
import { chmodSync, mkdirSync, rmSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { dirname, join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import type { Answer, Progress, Request } from '../modules/operator/index.ts';
import type { OpenContext } from '../platform/context.ts';
import { Refusal, SetupError } from '../platform/refusal.ts';

type Message = { progress: string } | { answer: Answer } | { failure: string };

/** The system cuts a longer path short, which could put the socket outside its folder. */
const MAX_PATH_BYTES = 103;

function socketPath(dataDir: string): string | undefined {
  const path = join(dataDir, 'operator', 'socket');
  return [path, `./${relative('.', path)}`].find(form => Buffer.byteLength(form) <= MAX_PATH_BYTES);
}

async function answer(ctx: OpenContext, socket: Socket, line: string): Promise<void> {
  const send = (message: Message) => socket.write(`${JSON.stringify(message)}\n`);
  try {
    const { operate } = await import('../modules/operator/index.ts');
    send({ answer: await operate(ctx, JSON.parse(line), progress => send({ progress })) });
  } catch (err) {
    const expected = err instanceof Refusal || err instanceof SetupError;
    if (!expected) {
      ctx.log.error({ err }, "an operator's command failed");
    }
    send({ failure: expected ? err.message : String(err) });
  }
  socket.end();
}

/** Call it while holding the folder's lock. Gives a function that waits for commands and stops. */
export async function acceptCommands(ctx: OpenContext): Promise<() => Promise<unknown>> {
  const server = createServer(socket => {
    const hungUp = (err: Error) => ctx.log.info({ err }, "an operator's command hung up");
    createInterface({ input: socket.on('error', hungUp) })
      .on('error', hungUp)
      .once('line', line => void answer(ctx, socket, line));
  });
  try {
    const path = socketPath(ctx.settings.dataDir);
    if (!path) {
      throw new SetupError('The path of DATA_DIR is too long for a socket.');
    }
    mkdirSync(dirname(path), { recursive: true });
    chmodSync(dirname(path), 0o700);
    rmSync(path, { force: true });
    await once(server.listen(path), 'listening');
  } catch (err) {
    ctx.log.warn({ err }, "the operator's commands will work only while this server is stopped");
  }
  return () => once(server.close(), 'close');
}

/** Has the running sandbox carry out a command. Gives nothing if none is listening. */
export async function forward(
  dataDir: string,
  request: Request,
  progress: Progress,
): Promise<Answer | undefined> {
  const path = socketPath(dataDir);
  const socket = path && connect(path);
  if (!socket || !(await once(socket, 'connect').catch(() => false))) {
    return undefined;
  }
  socket.write(`${JSON.stringify(request)}\n`);
  for await (const line of createInterface({ input: socket })) {
    const message = JSON.parse(line) as Message;
    if ('answer' in message) {
      return message.answer;
    }
    if ('failure' in message) {
      throw new SetupError(message.failure);
    }
    progress(message.progress);
  }
  throw new SetupError(
    'The server stopped before it answered. It is safe to run the command again.',
  );
}
