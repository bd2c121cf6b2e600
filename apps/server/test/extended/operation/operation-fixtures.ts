import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '@sdc/dev/stack/database-schema';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';
import { generateSchemaName, TEST_DATABASE_URL } from '../../support/test-database';
import { waitUntil } from '../../support/test-node';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../../../..');

/** Requires the CREATEDB privilege. The database is dropped when the current test ends. */
export async function createEmptyDatabase() {
  const url = new URL(TEST_DATABASE_URL);
  const name = generateSchemaName();
  url.pathname = name;
  await createDatabaseIfMissing(url.href);
  onTestFinished(() => dropDatabase(TEST_DATABASE_URL, name));
  return { url: url.href, name };
}

export function executeSql(databaseUrl: string, statements: string) {
  return execa`psql --no-psqlrc --dbname=${databaseUrl} --command=${statements}`;
}

export function readProjectFile(path: string) {
  return readFile(join(PROJECT_DIRECTORY, path), 'utf8');
}

/** Returns the code block of a manual that contains `text`. */
export async function readDocumentedCode(text: string, path = 'docs/operations.md') {
  const manual = await readProjectFile(path);
  const blocks = Array.from(manual.matchAll(/^```\w+\n(.+?)^```/gms), ([, code]) => code);
  const block = blocks.find((code) => code.includes(text));
  if (block === undefined) throw new Error(`No code block contains the text: text=${text}`);
  return block;
}

/** Runs a program that listens on the loopback `port` until the current test ends. */
export async function startListeningProgram(port: number, command: string, args: string[]) {
  const subprocess = execa(command, args, { reject: false });
  onTestFinished(async () => {
    subprocess.kill();
    await subprocess;
  });
  const result = await Promise.race([
    subprocess,
    waitUntil(async () => {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect');
      socket.destroy();
    }),
  ]);
  if (result) throw new Error(`Program exited: ${result.message}`);
}

/** Writes a self-signed `fullchain.pem` for 127.0.0.1 and its `privkey.pem`. Returns the former. */
export async function writeCertificateFiles(directory: string) {
  await execa({ cwd: directory })`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256
    -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1,DNS:localhost
    -keyout privkey.pem -out fullchain.pem`;
  return readFile(join(directory, 'fullchain.pem'), 'utf8');
}
