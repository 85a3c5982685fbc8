/** Prometheus metrics, on a port of their own that the public never reaches. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import { earlier, MINUTE_MS, SECOND_MS } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { SetupError } from '../platform/refusal.ts';
import type { Server } from '../server.ts';

// The job that ends abandoned top-ups has had five minutes for them by then.
const OLD_AFTER_MS = 35 * MINUTE_MS;

const BACKLOGS = [
  {
    name: 'open_cases',
    help: 'Cases that wait for the operator',
    rows: () => sql`cases where resolved_at is null`,
  },
  {
    name: 'old_pending_top_ups',
    help: `Top-ups pending for more than ${OLD_AFTER_MS / MINUTE_MS} minutes, unless the gateway has lately called them pending`,
    rows({ clock }: Context) {
      const old = earlier(clock.now(), OLD_AFTER_MS);
      return sql`top_ups where status = 'pending' and created_at < ${old}
        and (check_at is null or coalesce(answered_at, created_at) < ${old})`;
    },
  },
  {
    name: 'unsettled_bank_transfers',
    help: 'Payouts and debits that are in no bank export yet',
    rows: () => sql`bank_transfers where sealed_account is not null`,
  },
  {
    name: 'restores_to_recover',
    help: 'One from a restore until "recover", while nothing goes to a bank or card',
    rows: () => sql`restore_watch where restored_at_seq is not null`,
  },
];

function registryFor({ ctx, jobs }: Server): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(
    new Gauge({
      name: 'vendor_wallet_job_lag_seconds',
      help: 'Time since this process last had nothing due or set aside for a job',
      // Prometheus keeps the label `job` for itself.
      labelNames: ['name'],
      registers: [],
      collect() {
        jobs.figures().forEach(({ name, lagMs }) => this.set({ name }, lagMs / SECOND_MS));
      },
    }),
  );
  registry.registerMetric(
    new Gauge({
      name: 'vendor_wallet_job_rows_set_aside',
      help: 'Rows that a job failed on in this process, and will try again',
      labelNames: ['name'],
      registers: [],
      collect() {
        jobs.figures().forEach(({ name, rowsSetAside }) => this.set({ name }, rowsSetAside));
      },
    }),
  );
  registry.registerMetric(
    new Counter({
      name: 'vendor_wallet_job_busy_seconds_total',
      help: 'Time that this process has spent on a job',
      labelNames: ['name'],
      registers: [],
      collect() {
        this.reset();
        jobs.figures().forEach(({ name, busyMs }) => this.inc({ name }, busyMs / SECOND_MS));
      },
    }),
  );
  for (const { name, help, rows } of BACKLOGS) {
    const count = async () => {
      const counted = await sql<{ count: number }>`select count(*) from ${rows(ctx)}`.execute(
        ctx.db,
      );
      return Number(counted.rows[0]?.count);
    };
    registry.registerMetric(
      new Gauge({
        name: `vendor_wallet_${name}`,
        help,
        registers: [],
        async collect() {
          // With the database away, the other metrics matter all the more.
          this.set(await count().catch(() => NaN));
        },
      }),
    );
  }
  return registry;
}

/** Gives a function that stops it. */
export async function serveMetrics(server: Server): Promise<() => Promise<unknown>> {
  const { metricsHost: host, metricsPort: port } = server.ctx.settings;
  const registry = registryFor(server);
  const http = createServer(async (request, response) => {
    if (request.url === '/metrics') {
      response.setHeader('content-type', registry.contentType).end(await registry.metrics());
    } else {
      response.writeHead(404).end();
    }
  });
  await once(http.listen({ host, port }), 'listening').catch((error: Error) => {
    throw new SetupError(
      `Cannot listen on ${host}:${port}. Set another METRICS_PORT. (${error.message})`,
    );
  });
  return () => once(http.close(), 'close');
}
