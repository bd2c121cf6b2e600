import { randomBytes } from 'node:crypto';
import * as databaseSchema from '@sdc/dev/stack/database-schema';

export const TEST_DATABASE_URL = databaseSchema.getDatabaseUrl();

await databaseSchema.createDatabaseIfMissing(TEST_DATABASE_URL);

export function generateSchemaName() {
  return `test_${randomBytes(8).toString('hex')}`;
}

export function dropSchema(schema: string) {
  return databaseSchema.dropSchema(TEST_DATABASE_URL, schema);
}
