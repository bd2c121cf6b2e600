import type { ApiClient, Node, NodeChanges } from '@sdc/contracts';
import type { Flash, NodeCredentials } from '../simulator/board/flash';
import { createCertificateRequest, signChallenge } from '../simulator/board/node-keys';
import type { SimulatedBoard } from '../simulator/board/simulated-board';
import { HOME_NETWORK } from '../simulator/board/wifi-networks';
import type { UserSession } from './user-session';
import { waitUntil } from './wait-until';

const ONLINE_TIMEOUT_MS = 30_000;

export async function claimCredentials(api: ApiClient, flash: Flash): Promise<NodeCredentials> {
  const { node_id: nodeId } = await api.initiateClaim({ body: { mac_addr: flash.macAddress } });
  const { csr, privateKeyPem } = await createCertificateRequest(nodeId, flash.firmware.keyType);
  const claim = await api.verifyClaim({ body: { csr } });
  return { nodeId, mqttHost: claim.mqtt_host, certificatePem: claim.certificate, privateKeyPem };
}

async function associateNode(api: ApiClient, { nodeId, privateKeyPem }: NodeCredentials) {
  const { id, challenge = '' } = await api.createAssociation({ body: { method: 'challenge' } });
  const signature = signChallenge(Buffer.from(challenge), privateKeyPem).toString('hex');
  const { status } = await api.submitChallengeResponse({
    params: { id },
    body: { nodeId, signature },
  });
  if (status !== 'confirmed')
    throw new Error(`Association failed: nodeId=${nodeId}, status=${status}`);
}

function hasReportedValues({ devices }: Node): boolean {
  return devices.some(({ params }) => params.some(({ value }) => value !== null));
}

/**
 * Adds `board` to the user's account through the public API and the board's flash, with no radio
 * session. Resolves when the node is online and has reported its values.
 */
export async function provisionBoard(
  { id: userId, api }: Pick<UserSession, 'id' | 'api'>,
  board: SimulatedBoard,
  changes?: NodeChanges,
): Promise<Node> {
  const credentials = board.flash.credentials ?? (await claimCredentials(api, board.flash));
  await associateNode(api, credentials);
  const wifi = { ssid: HOME_NETWORK.ssid, password: HOME_NETWORK.password };
  board.writeFlash({ credentials, nvs: { ...board.flash.nvs, wifi, userId } });

  const params = { nodeId: credentials.nodeId };
  const node = await waitUntil(`${board.name} is online`, ONLINE_TIMEOUT_MS, async () => {
    if (board.getStatus() !== 'online') return false;
    const candidate = await api.getNode({ params });
    return candidate.online && hasReportedValues(candidate) && candidate;
  });
  return changes ? api.updateNode({ params, body: changes }) : node;
}
