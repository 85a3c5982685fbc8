import { startPostgres } from '../../../scripts/lib/postgres.ts';

export default async function setUp(project) {
  const cluster = await startPostgres({ fsync: 'off', max_connections: '400' });
  project.provide('postgresUrl', cluster.url());
  return () => cluster.remove();
}
