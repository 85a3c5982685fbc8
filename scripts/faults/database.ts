import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { runPostgresTool, startPostgres, type Cluster } from '../lib/postgres.ts';
import { removedLater, type Defer } from '../lib/tidy.ts';
import { openLink } from './link.ts';
import { until } from './until.ts';

export async function ask<Row extends pg.QueryResultRow>(cluster: Cluster, query: string) {
  const client = new pg.Client(cluster.url());
  await client.connect();
  return (await client.query<Row>(query).finally(() => client.end())).rows;
}

const urlAt = ({ port }: { port: number }) => `postgres://postgres@127.0.0.1:${port}/postgres`;

/** SIGKILL leaves it no time to remove its pid file and shared memory, so this does. */
function kill({ dir }: Cluster): void {
  const pidFile = join(dir, 'postmaster.pid');
  const [pid, , , , , , memory = ''] = readFileSync(pidFile, 'utf8').split('\n');
  process.kill(Number(pid), 'SIGKILL');
  rmSync(pidFile);
  execFileSync('ipcrm', ['-m', memory.replace(/.* /, '')]);
}

/** A primary with a synchronous standby, behind the one address that servers are given. */
export async function startReplicatedDatabase(defer: Defer) {
  const settings = { synchronous_standby_names: '*', dynamic_shared_memory_type: 'mmap' };
  const primary = await removedLater(defer, startPostgres(settings));
  const address = await removedLater(defer, openLink(primary.port));
  const replication = await removedLater(defer, openLink(primary.port));
  const copyFlags = ['--write-recovery-conf', '--checkpoint=fast', '--no-sync'];
  const copyTo = (dir: string) =>
    runPostgresTool('pg_basebackup', ['-d', urlAt(replication), '-D', dir, ...copyFlags]);
  const standby = await removedLater(
    defer,
    startPostgres({ wal_retrieve_retry_interval: '200ms' }, copyTo),
  );

  const finds = async (rows: string) => (await ask(primary, `select from ${rows}`)).length > 0;
  await until('the standby is synchronous', () =>
    finds("pg_stat_replication where sync_state = 'sync'"),
  );

  return {
    url: urlAt(address),
    standby,
    cutOffStandby: replication.fallSilent,
    isWaitingForStandby: () => finds("pg_stat_activity where wait_event = 'SyncRep'"),
    /** `immediate` is a crash. */
    async restart(mode: 'fast' | 'immediate') {
      await runPostgresTool('pg_ctl', ['stop', '-D', primary.dir, '-m', mode]);
      await primary.start();
    },
    /** The address moves before the standby is promoted, as nothing guarantees their order. */
    killPrimary() {
      address.fallSilent();
      kill(primary);
      address.leadTo(standby.port);
    },
    promoteStandby: () => runPostgresTool('pg_ctl', ['promote', '-D', standby.dir]),
  };
}
