import { InvalidArgumentError, Option, type Command } from 'commander';
import type { CommandContext, OperationRunner } from './command-context';
import { CONFIRMATION_OPTION, requireConfirmation, type ConfirmationOptions } from './confirmation';
import type { CredentialOptions } from './factory/create-credentials';
import { addNodeListCommand } from './list-nodes';

const MAX_CREDENTIAL_COUNT = 10_000;

interface RevocationOptions extends ConfirmationOptions {
  allowUnknown?: true;
}

function parseCount(value: string): number {
  const count = Number(value);
  if (Number.isInteger(count) && count >= 1 && count <= MAX_CREDENTIAL_COUNT) return count;
  throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_CREDENTIAL_COUNT}.`);
}

function normalizeNodeId(value: string): string {
  return value.trim().toLowerCase();
}

async function releaseNode(context: CommandContext, nodeId: string, options: ConfirmationOptions) {
  const { modules, printLine } = context;
  await requireConfirmation(
    context,
    options,
    `Release ${nodeId} and delete its shares and history?`,
  );
  await modules.admin.fleetService.releaseNode(null, nodeId);
  printLine(`Released ${nodeId}`);
}

async function revokeNode(context: CommandContext, nodeId: string, options: RevocationOptions) {
  const { modules, printLine } = context;
  await requireConfirmation(
    context,
    options,
    `Revoke ${nodeId}? It will need a cable to connect again.`,
  );
  await modules.admin.fleetService.revokeNode(null, nodeId, options);
  printLine(`Revoked ${nodeId}`);
}

export function addNodeCommands(program: Command, runOperation: OperationRunner): void {
  const group = program
    .command('node')
    .description('list, release and revoke nodes, create credentials');
  addNodeListCommand(group, runOperation);
  group
    .command('release')
    .description("remove a node from its owner's account, so that another user can add it")
    .argument('<node-id>', 'as shown by "node list"', normalizeNodeId)
    .option(...CONFIRMATION_OPTION)
    .action((nodeId: string, options: ConfirmationOptions) =>
      runOperation((context) => releaseNode(context, nodeId, options)),
    );
  group
    .command('revoke')
    .description('disconnect a node and refuse its certificate permanently')
    .argument('<node-id>', 'as shown by "node list"', normalizeNodeId)
    .option('--allow-unknown', 'also if the database lacks the node, as after a restore')
    .option(...CONFIRMATION_OPTION)
    .action((nodeId: string, options: RevocationOptions) =>
      runOperation((context) => revokeNode(context, nodeId, options)),
    );
  group
    .command('create-credentials')
    .description('issue identities as partition images, with a manifest and QR labels')
    .option('--count <number>', 'number of identities', parseCount, 1)
    .requiredOption(
      '--output-directory <path>',
      'receives one directory per node, the manifest and the labels',
    )
    .addOption(
      new Option('--transport <name>', "the firmware's set-up transport, for the labels")
        .choices(['ble', 'softap'])
        .default('ble'),
    )
    .addOption(
      new Option('--security <version>', "the firmware's security version; Arduino has 1")
        .choices(['1', '2'])
        .default('2'),
    )
    .action((options: CredentialOptions) =>
      // Imported here, so that help does not wait for the server's modules.
      runOperation(async (context) =>
        (await import('./factory/create-credentials')).createCredentials(context, options),
      ),
    );
}
