import { equalBytes } from '@noble/curves/utils.js';
import type { ProvisioningTransport, RandomBytesGenerator } from '../device-connector';
import { ProvisioningError } from '../provisioning-error';

export const PRIVATE_KEY_LENGTH = 32;

export interface HandshakeOptions {
  transport: ProvisioningTransport;
  username: string;
  /** Empty for a device without a proof of possession. */
  pop: string;
  securityPatchVersion: number;
  getRandomBytes: RandomBytesGenerator;
}

/** Firmware has no status for a wrong PoP: it fails the request that carries the client proof. */
export function throwProofRejection(cause: unknown): never {
  throw new ProvisioningError('handshake_failed', 'Device rejected clientProof', { cause });
}

export function verifyDeviceProof(deviceProof: Uint8Array, expectedProof: Uint8Array): void {
  if (!equalBytes(deviceProof, expectedProof)) {
    throw new ProvisioningError('handshake_failed', 'deviceProof does not match the session key');
  }
}
