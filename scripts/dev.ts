/** Runs the sandbox and the browser app, and brings each up to date whenever a file is saved. */
import { mkdirSync } from 'node:fs';
import { serveApp } from './dev/app.ts';
import { restartableServer } from './dev/server.ts';
import { freePort } from './lib/postgres.ts';
import { runTidily } from './lib/tidy.ts';

// Empty, so that the server's own port shows no earlier build of the app.
const WEB_DIR = '.cache/no-app';

await runTidily(async defer => {
  mkdirSync(`${WEB_DIR}/assets`, { recursive: true });
  const port = Number(process.env.PORT || 3000) || (await freePort());
  const server = restartableServer(port, { ...process.env, WEB_DIR });
  defer(server.stop);
  server.restart();

  const app = await serveApp(server);
  defer(() => app.close());
  await server.settled();
  console.log(`\nOpen ${app.resolvedUrls?.local[0]} for the app. Ctrl-C stops everything.`);
  await new Promise(() => undefined);
});
