import { InvalidArgumentError, type Command } from 'commander';
import { CommandError, type CommandContext, type OperationRunner } from './command-context';
import { createCredentials, type CredentialOptions } from './create-credentials';
import { formatTable } from './format-table';

const MAX_CREDENTIAL_COUNT = 10_000;

function parseCount(value: string): number {
  const count = Number(value);
  if (Number.isInteger(count) && count >= 1 && count <= MAX_CREDENTIAL_COUNT) return count;
  throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_CREDENTIAL_COUNT}.`);
}

function normalizeNodeId(value: string): string {
  return value.trim().toLowerCase();
}

async function listNodes({ modules, printLine }: CommandContext): Promise<void> {
  const summaries = await modules.state.nodeViewService.listNodeSummaries();
  const summaryByNodeId = new Map(summaries.map((summary) => [summary.nodeId, summary]));
  const identities = await modules.identities.identityService.listIdentities();
  const rows = identities.map(({ id, macAddress, revokedAt }) => {
    const summary = summaryByNodeId.get(id);
    const presence = summary?.online ? 'online' : 'offline';
    const status = revokedAt ? 'revoked' : presence;
    return [id, macAddress ?? '-', status, summary?.primaryEmail ?? '-', summary?.name ?? ''];
  });
  printLine(formatTable(['NODE ID', 'MAC ADDRESS', 'STATUS', 'OWNER', 'NAME'], rows));
}

async function releaseNode({ modules, printLine }: CommandContext, nodeId: string) {
  if (!(await modules.nodes.ownershipService.releaseNode(nodeId))) {
    throw new CommandError(`Node is unknown or has no owner: nodeId=${nodeId}`);
  }
  printLine(`Released ${nodeId}`);
}

async function revokeNode({ modules, printLine }: CommandContext, nodeId: string) {
  if (!(await modules.identities.identityService.revokeIdentity(nodeId))) {
    throw new CommandError(`Node is unknown: nodeId=${nodeId}`);
  }
  printLine(`Revoked ${nodeId}`);
}

export function addNodeCommands(program: Command, runOperation: OperationRunner): void {
  const group = program
    .command('node')
    .description('list, release and revoke nodes, create credentials');
  group
    .command('list')
    .description('list all nodes')
    .action(() => runOperation(listNodes));
  group
    .command('release')
    .description("remove a node from its owner's account, so that another user can add it")
    .argument('<node-id>', 'as shown by "node list"', normalizeNodeId)
    .action((nodeId: string) => runOperation((context) => releaseNode(context, nodeId)));
  group
    .command('revoke')
    .description('disconnect a node and refuse its certificate permanently')
    .argument('<node-id>', 'as shown by "node list"', normalizeNodeId)
    .action((nodeId: string) => runOperation((context) => revokeNode(context, nodeId)));
  group
    .command('create-credentials')
    .description("issue identities as input for Espressif's NVS partition generator")
    .option('--count <number>', 'number of identities', parseCount, 1)
    .requiredOption('--output-directory <path>', 'receives one directory per node')
    .action((options: CredentialOptions) =>
      runOperation((context) => createCredentials(context, options)),
    );
}
