import {
  Endpoint,
  Environment,
  Logger as MatterLogger,
  LogLevel,
  ServerNode,
  VendorId,
} from '@matter/main';
import { AggregatorEndpoint } from '@matter/main/endpoints/aggregator';
import { QrCode } from '@matter/main/types';
import { describeError, SettingError } from '../errors';
import type { Home } from '../home/home';
import type { Logger } from '../logger';
import { CommandRouter } from './command-router';
import { EndpointSynchronizer } from './endpoint-synchronizer';

const PRODUCT_NAME = 'Smart Device Control';
/** The ids that the Matter specification reserves for uncertified devices. */
const TEST_VENDOR_ID = VendorId(0xfff1);
const TEST_PRODUCT_ID = 0x8000;

export function prepareDefaultEnvironment(): Environment {
  MatterLogger.level = LogLevel.WARN;
  return Environment.default;
}

function describePairing({ state: { commissioning } }: ServerNode): string {
  if (commissioning.commissioned) {
    return 'The Matter bridge is paired. To add an ecosystem, turn on pairing mode in the app of a paired one.';
  }
  const { manualPairingCode, qrPairingCode } = commissioning.pairingCodes;
  return [
    `Matter pairing code: ${manualPairingCode}`,
    `Matter QR code: ${qrPairingCode}`,
    QrCode.get(qrPairingCode),
  ].join('\n');
}

function createBridgeNode(environment: Environment): Promise<ServerNode> {
  return ServerNode.create({
    id: 'bridge',
    environment,
    productDescription: { name: PRODUCT_NAME, deviceType: AggregatorEndpoint.deviceType },
    basicInformation: {
      vendorId: TEST_VENDOR_ID,
      vendorName: PRODUCT_NAME,
      productId: TEST_PRODUCT_ID,
      productName: 'Bridge',
      nodeLabel: PRODUCT_NAME,
      hardwareVersion: 1,
      softwareVersion: 1,
    },
  });
}

function throwStartError(error: unknown): never {
  throw new SettingError(
    `The Matter bridge needs IPv6, UDP port 5540 and a MATTER_STORAGE_DIRECTORY of its own: ${describeError(error)}`,
  );
}

/** Presents a home as a Matter bridge, and prints how to pair it. */
export async function startMatterBridge(home: Home, environment: Environment, logger: Logger) {
  // Alexa expects the aggregator at endpoint 1.
  const aggregator = new Endpoint(AggregatorEndpoint, { id: 'devices', number: 1 });
  const synchronizer = new EndpointSynchronizer(home, aggregator, logger);
  const updateDevice = (deviceId: string) => synchronizer.scheduleUpdate(deviceId);
  const updateAllDevices = () => home.devicesById.forEach(({ id }) => updateDevice(id));
  environment.set(CommandRouter, new CommandRouter(home, logger, updateDevice));

  const node = await createBridgeNode(environment).catch(throwStartError);
  await node.add(aggregator);
  home.on('deviceChanged', updateDevice);
  updateAllDevices();
  // A controller deletes the devices that are missing when the bridge goes online.
  await synchronizer.waitForUpdates();
  node.lifecycle.online.on(() => {
    // The removal of the last ecosystem restarts the node, with the attributes' initial values.
    updateAllDevices();
    logger.info(describePairing(node));
  });
  await node.start().catch(throwStartError);

  return {
    async stop() {
      home.off('deviceChanged', updateDevice);
      await synchronizer.waitForUpdates();
      await node.close();
    },
  };
}
