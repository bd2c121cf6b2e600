import { accessSync, constants, mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { isLoopbackHost, type NodeCredentials } from '../modules/identities';
import { getErrorMessage } from '../platform/errors';
import { CommandError, type CommandContext } from './command-context';
import { formatFactoryPartitionCsv } from './factory-partition';

const IDENTITIES_PER_INSERT = 100;

export interface CredentialOptions {
  count: number;
  outputDirectory: string;
}

/** Synchronous, because the thread pool would cost more than writing files this small. */
function writeCredentialFiles(directory: string, credentials: NodeCredentials, mqttHost: string) {
  const files = Object.entries({
    'fctry.csv': formatFactoryPartitionCsv(credentials, mqttHost),
    'node.crt': credentials.certificatePem,
    'node.key': credentials.privateKeyPem,
  });
  mkdirSync(directory, { mode: 0o700 });
  for (const [name, text] of files) writeFileSync(join(directory, name), text, { mode: 0o600 });
}

export async function createCredentials(
  { modules, config, printLine }: CommandContext,
  { count, outputDirectory }: CredentialOptions,
): Promise<void> {
  const { identityService } = modules.identities;
  if (isLoopbackHost(config.mqttPublicHost) && !config.isMqttPublicHostExplicit) {
    throw new CommandError(
      `Boards cannot reach a loopback address: host=${config.mqttPublicHost}. Set PUBLIC_URL or MQTT_PUBLIC_HOST to the server's address in their network.`,
    );
  }
  try {
    mkdirSync(outputDirectory, { recursive: true });
    accessSync(outputDirectory, constants.W_OK);
  } catch (error) {
    throw new CommandError(`--output-directory is not writable: ${getErrorMessage(error)}`);
  }
  for (let remainingCount = count; remainingCount > 0; remainingCount -= IDENTITIES_PER_INSERT) {
    const batch: NodeCredentials[] = [];
    while (batch.length < Math.min(remainingCount, IDENTITIES_PER_INSERT)) {
      batch.push(await identityService.generateCredentials());
    }
    // Precedes the files, so that a failure leaves none that the server would refuse.
    await identityService.registerCredentials(batch);
    for (const credentials of batch) {
      const nodeDirectory = resolve(outputDirectory, credentials.nodeId);
      writeCredentialFiles(nodeDirectory, credentials, config.mqttPublicHost);
      printLine(nodeDirectory);
    }
  }
}
