import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { basename, join } from 'node:path';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { execa } from 'execa';
import { expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { connectIdentity } from '../../support/test-certificates';
import { RECOVERY_POLL_OPTIONS } from '../faults/fault-fixtures';
import {
  readDocumentedCode,
  startListeningProgram,
  writeCertificateFiles,
} from './operation-fixtures';

/** Debian's default of 768 connections per worker is enough for 191 nodes. */
const NODE_COUNT = 250;
const bundle = useServerBundle();

/** Changes the ports, the paths and the user of the documented configuration, and uses one worker. */
async function startNginx(server, directory: string) {
  const [port, httpsPort, mqttPort] = [
    await findFreePort(),
    await findFreePort(),
    await findFreePort(),
  ];
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${directory}/${name};`,
  );
  const config = (await readDocumentedCode('ssl_preread', 'docs/certificates.md'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(':8443', `:${httpsPort}`)
    .replaceAll(':8884', `:${mqttPort}`)
    .replace(':8883', `:${server.mqttPort}`)
    .replace('http://127.0.0.1:8080', server.httpUrl)
    .replaceAll(/\/etc\/smart-device-control|\/var\/log\/nginx|\/run\b/g, directory)
    .replace('http {', `http { ${temporaryPaths.join('')}`)
    .replace('user www-data', `user ${userInfo().username}`)
    .replace('worker_processes auto', 'worker_processes 1');
  const args = ['-e', 'stderr', '-c', join(directory, 'nginx.conf')];
  await writeFile(join(directory, 'nginx.conf'), config);
  await startListeningProgram(port, 'nginx', [...args, '-g', 'daemon off;']);
  return { port, nginxCommand: `nginx ${args.join(' ')}` };
}

async function receiveSnapshot(port: number, ca: string, { accessToken }) {
  const webSocket = new WebSocket(`wss://127.0.0.1:${port}/api/events`, { ca });
  await once(webSocket, 'open');
  webSocket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  const [message] = await once(webSocket, 'message');
  webSocket.terminate();
  return JSON.parse(message);
}

it('serves nodes and users through the documented nginx configuration, also after a renewal', async () => {
  const settings = { TRUST_PROXY: 'loopback', MQTT_PUBLIC_HOST: '127.0.0.1' };
  const server = await startServerProcess(bundle, settings);
  const user = await server.createUser();
  const directory = await createTemporaryDirectory();
  const firstCertificate = await writeCertificateFiles(directory);
  const { port, nginxCommand } = await startNginx(server, directory);
  const options = [`--count=${NODE_COUNT}`, `--output-directory=${directory}/nodes`];
  const { stdout } = await bundle.runBundle(
    ['dist/cli.js', 'node', 'create-credentials', ...options],
    server.settings,
  );

  for (const path of stdout.split('\n')) {
    const [cert, key] = [await readFile(`${path}/node.crt`), await readFile(`${path}/node.key`)];
    await connectIdentity(
      server,
      { nodeId: basename(path), cert, key },
      { port, ALPNProtocols: ['x-amzn-mqtt-ca'] },
    );
  }
  expect(await receiveSnapshot(port, firstCertificate, user)).toMatchObject({ type: 'snapshot' });

  const RENEWED_LINEAGE = join(directory, 'lineage');
  await mkdir(RENEWED_LINEAGE);
  const renewedCertificate = await writeCertificateFiles(RENEWED_LINEAGE);
  const deployHook = (await readDocumentedCode('RENEWED_LINEAGE', 'docs/certificates.md'))
    .replace('-o sdc', `-o ${userInfo().username}`)
    .replaceAll(/\/etc\/smart-device-control|\/run\b/g, directory)
    .replace('nginx -s', `${nginxCommand} -s`);
  await execa({ env: { RENEWED_LINEAGE } })`sh -c ${deployHook}`;

  await vi.waitFor(() => receiveSnapshot(port, renewedCertificate, user), RECOVERY_POLL_OPTIONS);
  expect(await server.readMetric('sdc_mqtt_connections')).toBe(NODE_COUNT);
});
