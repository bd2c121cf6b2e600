import type { MessageInitShape } from '@bufbuild/protobuf';
import type { SecureSession, TransportType } from '../device-connector';
import { ScanMessageSchema, ScanMessageType, type ScanEntry } from '../messages/wifi-scan_pb';
import { exchangeMessage, requirePayload } from './message-exchange';
import { mergeAccessPoints, type WifiNetwork } from './wifi-networks';

const CHANNEL_PERIOD_MS = 120;
/** A hotspot must send beacons between channel groups, or the phone drops it. */
const CHANNEL_GROUP_SIZE_BY_TRANSPORT = { ble: 0, softap: 5 };
/** Four entries fit the smallest Bluetooth value limit, 256 bytes. */
const PAGE_SIZE = 4;
/** The largest limit that firmware can be built with. */
const MAX_RESULT_COUNT = 255;

function exchangeScanMessage(
  session: SecureSession,
  request: MessageInitShape<typeof ScanMessageSchema>,
) {
  return exchangeMessage(session, 'prov-scan', ScanMessageSchema, request);
}

export async function scanWifiNetworks(
  session: SecureSession,
  transport: TransportType,
): Promise<WifiNetwork[]> {
  const channelGroupSize = CHANNEL_GROUP_SIZE_BY_TRANSPORT[transport];
  const startResponse = await exchangeScanMessage(session, {
    type: ScanMessageType.START_REQUEST,
    payload: {
      case: 'startRequest',
      value: { isBlocking: true, channelGroupSize, periodMs: CHANNEL_PERIOD_MS },
    },
  });
  requirePayload(startResponse, 'startResponse');

  const statusResponse = await exchangeScanMessage(session, {
    type: ScanMessageType.STATUS_REQUEST,
    payload: { case: 'statusRequest', value: {} },
  });
  const status = requirePayload(statusResponse, 'statusResponse');
  const resultCount = Math.min(status.resultCount, MAX_RESULT_COUNT);

  const entries: ScanEntry[] = [];
  for (let startIndex = 0; startIndex < resultCount; startIndex += PAGE_SIZE) {
    const count = Math.min(PAGE_SIZE, resultCount - startIndex);
    const resultResponse = await exchangeScanMessage(session, {
      type: ScanMessageType.RESULT_REQUEST,
      payload: { case: 'resultRequest', value: { startIndex, count } },
    });
    entries.push(...requirePayload(resultResponse, 'resultResponse').entries);
  }
  return mergeAccessPoints(entries);
}
