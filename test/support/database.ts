import { randomBytes } from 'node:crypto';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export const unusedDatabaseName = () => `caplamp_test_${randomBytes(8).toString('hex')}`;

/** An empty database with a name of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = unusedDatabaseName();
  await createDatabase(name);
  return { url: databaseUrl(name).href, drop: () => dropDatabase(name) };
}
