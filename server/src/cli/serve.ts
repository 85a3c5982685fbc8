import closeWithGrace from 'close-with-grace';
import { DEMO_GUIDE, seedDemo } from '../demo/index.ts';
import { SECOND_MS } from '../platform/clock.ts';
import { readSettings } from '../platform/settings.ts';
import { startServer } from '../server.ts';

const SHUTDOWN_MS = 20 * SECOND_MS;

export async function serve({ sandbox }: { sandbox?: boolean }): Promise<void> {
  const server = await startServer(readSettings(sandbox ? 'sandbox' : 'live', process.env));
  closeWithGrace({ delay: SHUTDOWN_MS, logger: server.ctx.log }, async ({ err }) => {
    if (err) {
      server.ctx.log.fatal({ err }, 'stopping after an unexpected error');
    }
    await server.close();
  });
  const { demoData } = server.ctx.settings;
  if (demoData) {
    await seedDemo(server.ctx);
  }
  server.jobs.start();
  console.log(`Food Vendor Wallet is running at ${server.url}`);
  if (demoData) {
    console.log(DEMO_GUIDE);
  }
}
