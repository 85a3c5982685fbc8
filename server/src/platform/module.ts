import type { Context } from './context.ts';
import type { Api } from './http/api.ts';
import type { Job } from './jobs/index.ts';

interface Mounted {
  jobs?: Job[];
}

/** How a module joins a running server: it adds its routes and hands over its jobs. */
export type Module = (api: Api, ctx: Context) => Mounted | Promise<Mounted>;
