import {
  DEFAULT_USERNAME,
  type ProvisioningTarget,
  type ProvisioningTransport,
  type RandomBytesGenerator,
  type SecureSession,
} from '../device-connector';
import { parseCapabilities } from '../protocol/capabilities';
import { ProvisioningError, toProvisioningError } from '../provisioning-error';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { runSecurity0Handshake } from './handshake';
import { runSecurity1Handshake } from './security1';
import { runSecurity2Handshake } from './security2';

const HANDSHAKE_BY_SECURITY_VERSION = {
  0: runSecurity0Handshake,
  1: runSecurity1Handshake,
  2: runSecurity2Handshake,
};

interface SecureSessionOptions {
  target: ProvisioningTarget;
  getRandomBytes: RandomBytesGenerator;
}

async function negotiateSession(
  transport: ProvisioningTransport,
  { target, getRandomBytes }: SecureSessionOptions,
): Promise<SecureSession> {
  // The content is ignored, but a request must not be empty.
  const versionResponse = await transport.sendRequest('proto-ver', encodeUtf8('ESP'));
  const capabilities = parseCapabilities(decodeUtf8(versionResponse));
  const pop = capabilities.requiresPop ? target.pop : '';
  if (pop === null) {
    throw new ProvisioningError('pop_required', `Device needs a PoP: deviceName=${target.name}`);
  }
  const cipher = await HANDSHAKE_BY_SECURITY_VERSION[capabilities.securityVersion]({
    transport,
    username: target.username ?? DEFAULT_USERNAME,
    pop,
    securityPatchVersion: capabilities.securityPatchVersion,
    getRandomBytes,
  });
  return {
    capabilities,
    async sendRequest(endpoint, request) {
      try {
        return cipher.decrypt(await transport.sendRequest(endpoint, cipher.encrypt(request)));
      } catch (error) {
        throw toProvisioningError(error, 'connection_lost');
      }
    },
    close: () => transport.close(),
  };
}

/**
 * Reads the device's capabilities and runs the handshake that they name. Takes ownership of
 * `transport`: it is closed on failure and with the session.
 */
export async function openSecureSession(
  transport: ProvisioningTransport,
  options: SecureSessionOptions,
): Promise<SecureSession> {
  try {
    return await negotiateSession(transport, options);
  } catch (error) {
    await transport.close();
    throw toProvisioningError(error, 'connection_lost');
  }
}
