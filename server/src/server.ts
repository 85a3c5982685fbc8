import { authenticate } from './modules/identity/index.ts';
import { MODULES } from './modules/index.ts';
import { openContext, type OpenContext, type Surroundings } from './platform/context.ts';
import { embeddedMaintenance } from './platform/database/maintenance.ts';
import { createApi } from './platform/http/api.ts';
import { createFastify } from './platform/http/fastify.ts';
import { jobRunner, type JobRunner } from './platform/jobs/index.ts';
import { SetupError } from './platform/refusal.ts';
import type { Settings } from './platform/settings.ts';
import { serveSystemRoutes } from './system-routes.ts';

export interface Server {
  url: string;
  ctx: OpenContext;
  /** Their timers wait for `start`, so that a test can decide when jobs run. */
  jobs: JobRunner;
  /** Lets running batches and requests finish, then closes the database. */
  close(): Promise<void>;
}

async function listen(ctx: OpenContext): Promise<Server> {
  const fastify = await createFastify(ctx, token => authenticate(ctx, token));
  const api = createApi(fastify, ctx.settings);
  const jobList = ctx.engine.embedded ? [embeddedMaintenance()] : [];
  for (const mount of MODULES) {
    jobList.push(...((await mount(api, ctx)).jobs ?? []));
  }
  const jobs = jobRunner(ctx, jobList);
  serveSystemRoutes(api, ctx, jobs);

  const { host, port } = ctx.settings;
  await fastify.ready();
  await fastify.listen({ host, port }).catch(async (error: Error) => {
    await fastify.close();
    throw new SetupError(
      `Cannot listen on ${host}:${port}. Set another PORT or HOST. (${error.message})`,
    );
  });
  return {
    url: api.localUrl(),
    ctx,
    jobs,
    async close() {
      await jobs.stop();
      await fastify.close();
      await ctx.close();
    },
  };
}

export async function startServer(settings: Settings, world?: Surroundings): Promise<Server> {
  const ctx = await openContext(settings, world);
  try {
    return await listen(ctx);
  } catch (error) {
    await ctx.close();
    throw error;
  }
}
