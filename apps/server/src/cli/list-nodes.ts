import {
  getFleetNodeStatus,
  listAllFleetNodes,
  normalizeLabel,
  type FleetFilter,
  type FleetNode,
} from '@sdc/contracts';
import { Option, type Command } from 'commander';
import type { CommandContext, OperationRunner } from './command-context';
import { formatTable } from './format-table';

const HEADER = [
  'NODE ID',
  'MAC ADDRESS',
  'STATUS',
  'OWNER',
  'NAME',
  'MODEL',
  'VERSION',
  'LAST SEEN',
];

interface ListOptions extends Omit<FleetFilter, 'online'> {
  online?: true;
  offline?: true;
  json?: true;
}

function formatRow(node: FleetNode): string[] {
  const { id, macAddress, ownerEmail, name, model, fwVersion, online, onlineChangedAt } = node;
  const lastSeen = online ? 'now' : onlineChangedAt;
  const cells = [
    id,
    macAddress,
    getFleetNodeStatus(node),
    ownerEmail,
    name,
    model,
    fwVersion,
    lastSeen,
  ];
  return cells.map((cell) => (cell === null || cell === '' ? '-' : cell));
}

async function listNodes({ modules, printLine }: CommandContext, options: ListOptions) {
  const { fleetService } = modules.admin;
  const { online, offline, json, ...textFilter } = options;
  const filter: FleetFilter = { ...textFilter, online: (online && 'true') ?? (offline && 'false') };
  await fleetService.completeUpgrade();
  const nodes = await listAllFleetNodes(filter, (query) => fleetService.listNodes(query));
  printLine(json ? JSON.stringify(nodes, null, 2) : formatTable(HEADER, nodes.map(formatRow)));
}

export function addNodeListCommand(group: Command, runOperation: OperationRunner): void {
  group
    .command('list')
    .description('list all nodes, or those that match the options')
    .option('--search <text>', 'words in the name, id, MAC address or owner', normalizeLabel)
    .option('--online', 'only online nodes')
    .addOption(new Option('--offline', 'only offline nodes').conflicts('online'))
    .option('--model <model>', 'only nodes of this model', normalizeLabel)
    .option('--fw-version <version>', 'only nodes with this firmware version', normalizeLabel)
    .option('--json', 'print a JSON array instead of a table')
    .action((options: ListOptions) => runOperation((context) => listNodes(context, options)));
}
