// Loading libraries is much of the server's start, so this process does it ahead of the next save,
// and then waits to run the bundle. It is plain JavaScript because a loader would slow it down.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

// The channel closes when the parent asks or dies. Windows has no SIGTERM that could be sent instead.
process.once('disconnect', () => process.emit('SIGTERM', 'SIGTERM') || process.exit());

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const libraries = Object.keys(dependencies).map(name => import(name));
await Promise.allSettled([once(process, 'message'), ...libraries]);

process.channel.unref();
process.setSourceMapsEnabled(true);
await import('../../server/dist/cli.js');
