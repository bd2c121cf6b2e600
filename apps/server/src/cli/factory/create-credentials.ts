import cliProgress from 'cli-progress';
import { isLoopbackHost, type NodeCredentials } from '../../modules/identities';
import { getErrorMessage } from '../../platform/errors';
import { CommandError, type CommandContext } from '../command-context';
import { buildNodeFiles } from './factory-partition';
import { formatLabelSheet } from './label-sheet';
import {
  deriveLabel,
  formatManifest,
  generateRandomBlobs,
  MAX_MANIFEST_ROW_COUNT,
  type Label,
  type LabelOptions,
} from './labels';
import { settleAll, StagedOutput } from './staged-output';

/** Keeps the main thread encoding while the thread pool signs and flushes. */
const CONCURRENT_NODE_COUNT = 25;

export interface CredentialOptions extends LabelOptions {
  count: number;
  outputDirectory: string;
}

type FactoryNode = NodeCredentials & Label;

/** Returns the nodes in the order in which a directory listing shows them. */
async function stageNodes(
  { modules, config, stderr }: CommandContext,
  options: CredentialOptions,
  output: StagedOutput,
  signal: AbortSignal,
): Promise<FactoryNode[]> {
  const progressBar = new cliProgress.SingleBar({
    stream: stderr,
    format: '[{bar}] {value} of {total}',
    // The default switches the terminal's line wrapping off, which a crash would not undo.
    linewrap: true,
  });
  const stageNode = async (random: Buffer): Promise<FactoryNode> => {
    const credentials = await modules.identities.identityService.generateCredentials();
    const files = buildNodeFiles({ ...credentials, mqttHost: config.mqttPublicHost, random });
    await output.stageNode(credentials.nodeId, files);
    const label = await deriveLabel(credentials.nodeId, random, options);
    progressBar.increment();
    return { ...credentials, ...label };
  };

  const randomBlobs = generateRandomBlobs(options.count);
  const nodes: FactoryNode[] = [];
  progressBar.start(options.count, 0);
  try {
    while (randomBlobs.length > 0) {
      // The first node loads the CA, which concurrent ones would each do.
      const batchSize = nodes.length === 0 ? 1 : CONCURRENT_NODE_COUNT;
      nodes.push(...(await settleAll(randomBlobs.splice(0, batchSize).map(stageNode))));
      signal.throwIfAborted();
    }
  } finally {
    progressBar.stop();
  }
  return nodes.sort((left, right) => (left.nodeId < right.nodeId ? -1 : 1));
}

/** Stages every file, then registers all identities at once. A failure leaves neither. */
async function prepareRun(
  context: CommandContext,
  options: CredentialOptions,
  output: StagedOutput,
): Promise<FactoryNode[]> {
  const interruption = new AbortController();
  const interruptRun = () => interruption.abort(new Error('Interrupted'));
  // Ctrl-C arrives twice under npm: from the terminal, and forwarded.
  process.on('SIGINT', interruptRun).on('SIGTERM', interruptRun);
  try {
    const nodes = await stageNodes(context, options, output, interruption.signal);
    for (let startIndex = 0; startIndex < nodes.length; startIndex += MAX_MANIFEST_ROW_COUNT) {
      const labels = nodes.slice(startIndex, startIndex + MAX_MANIFEST_ROW_COUNT);
      const labelSheet = formatLabelSheet(labels, options);
      await output.stagePart({ manifest: formatManifest(labels), labelSheet });
    }
    await context.modules.identities.identityService.registerCredentials(nodes);
    return nodes;
  } catch (error) {
    await output.removeStagingDirectory();
    throw new CommandError(`No credentials were created: ${getErrorMessage(error)}`);
  } finally {
    process.off('SIGINT', interruptRun).off('SIGTERM', interruptRun);
  }
}

/** The manifests come last, so that one names only directories that exist. */
function publishRun(
  { printLine, stderr }: CommandContext,
  nodes: FactoryNode[],
  output: StagedOutput,
): void {
  try {
    const directories = nodes.map(({ nodeId }) => output.publishNode(nodeId));
    const parts = output.publishParts();
    // Scripts read stdout as a list of node directories.
    printLine(directories.join('\n'));
    for (const { manifest, labelSheet } of parts) {
      stderr.write(`List for Add several: ${manifest}\nLabels to print: ${labelSheet}\n`);
    }
  } catch (error) {
    throw new CommandError(
      `The credentials are valid, but some files remain in ${output.stagingDirectory}: ${getErrorMessage(error)}`,
    );
  }
}

export async function createCredentials(
  context: CommandContext,
  options: CredentialOptions,
): Promise<void> {
  const { config, stderr } = context;
  if (isLoopbackHost(config.mqttPublicHost) && !config.isMqttPublicHostExplicit) {
    throw new CommandError(
      `Boards cannot reach a loopback address: host=${config.mqttPublicHost}. Set PUBLIC_URL or MQTT_PUBLIC_HOST to the server's address in their network.`,
    );
  }
  const output = await StagedOutput.createInDirectory(options.outputDirectory);
  publishRun(context, await prepareRun(context, options, output), output);
  await output.removeStagingDirectory();
  stderr.write(
    'An Arduino sketch must read its name and code from fctry to match these: see docs/firmware.md.\n',
  );
}
