import type { MessageInitShape } from '@bufbuild/protobuf';
import { Status } from '@sdc/provisioning/messages/status_pb';
import {
  ScanMessageSchema,
  ScanMessageType,
  type ScanEntrySchema,
} from '@sdc/provisioning/messages/wifi-scan_pb';
import type { BoardContext } from '../board/board-context';
import {
  createEndpointHandler,
  throwUnexpectedPayload,
  type EndpointHandler,
} from './endpoint-handler';
import type { WifiStation } from './wifi-station';

type ScanResponse = MessageInitShape<typeof ScanMessageSchema>;

const MAX_RESULT_COUNT = 16;

export function createScanEndpoint(context: BoardContext, station: WifiStation): EndpointHandler {
  let results: MessageInitShape<typeof ScanEntrySchema>[] = [];
  let isFinished = true;

  async function runScan(): Promise<void> {
    results = [];
    isFinished = false;
    // Between credentials and a reset, the firmware does not handle the end of a scan.
    if (!station.acceptsCredentials) await new Promise(() => undefined);
    await context.clock.waitForDelay(context.delays.wifiScanMs);
    results = context.networks
      .filter(({ isHidden }) => !isHidden)
      .sort((first, second) => second.rssi - first.rssi)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ ssid, channel, rssi, authMode }, index) => {
        const bssid = Buffer.of(2, 0, 0, 0, channel, index);
        return { ssid: Buffer.from(ssid), channel, rssi, authMode, bssid };
      });
    isFinished = true;
  }

  return createEndpointHandler(ScanMessageSchema, async ({ payload }): Promise<ScanResponse> => {
    switch (payload.case) {
      case 'startRequest': {
        const scan = runScan();
        if (payload.value.isBlocking) await scan;
        return {
          type: ScanMessageType.START_RESPONSE,
          payload: { case: 'startResponse', value: {} },
        };
      }
      case 'statusRequest':
        return {
          type: ScanMessageType.STATUS_RESPONSE,
          payload: { case: 'statusResponse', value: { isFinished, resultCount: results.length } },
        };
      case 'resultRequest': {
        const { startIndex, count } = payload.value;
        const entries = results.slice(startIndex, startIndex + count);
        const isInRange = entries.length === count;
        return {
          type: ScanMessageType.RESULT_RESPONSE,
          status: isInRange ? Status.SUCCESS : Status.INVALID_ARGUMENT,
          payload: { case: 'resultResponse', value: { entries: isInRange ? entries : [] } },
        };
      }
      default:
        return throwUnexpectedPayload(payload.case);
    }
  });
}
