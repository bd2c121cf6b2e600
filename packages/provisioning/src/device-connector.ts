import type { DeviceCapabilities } from './protocol/capabilities';

export type TransportType = 'ble' | 'softap';

/** The SRP username of stock firmware, used when the QR code names none. */
export const DEFAULT_USERNAME = 'wifiprov';

/** The device to provision, from a QR code, a search or manual entry. */
export interface ProvisioningTarget {
  /** Bluetooth name or hotspot SSID. */
  name: string;
  transport: TransportType;
  /** Proof of possession; null if none is known. */
  pop: string | null;
  /** Security 2 only; defaults to `DEFAULT_USERNAME`. */
  username?: string;
  hotspotPassword?: string;
  /** The user joined the hotspot in system settings, so the app can neither join nor leave it. */
  isHotspotJoined?: boolean;
}

export type DeviceEndpoint =
  | 'proto-ver'
  | 'prov-session'
  | 'prov-scan'
  | 'prov-config'
  | 'prov-ctrl'
  | 'cloud_user_assoc'
  | 'rmaker_claim'
  | 'ch_resp';

/** Carries raw bytes to a device. Callers send one request at a time. */
export interface ProvisioningTransport {
  sendRequest(endpoint: DeviceEndpoint, request: Uint8Array): Promise<Uint8Array>;
  /** Releases the radio. Idempotent; does not reject. */
  close(): Promise<void>;
}

/** A connection after its handshake. Callers send one request at a time. */
export interface SecureSession {
  readonly capabilities: DeviceCapabilities;
  /**
   * Takes and returns plaintext. Rejects with `connection_lost`; the cipher may then be
   * desynchronized, so the caller closes the session.
   */
  sendRequest(endpoint: DeviceEndpoint, request: Uint8Array): Promise<Uint8Array>;
  /** Releases the radio. Idempotent; does not reject. */
  close(): Promise<void>;
}

interface DiscoveredDevice {
  name: string;
}

/** A platform's radio. Methods reject with `ProvisioningError`. */
export interface DeviceConnector {
  /** Lists Bluetooth devices whose name starts with `prefix` in any letter case; may be empty. */
  searchDevices(prefix: string, signal: AbortSignal): Promise<DiscoveredDevice[]>;
  /**
   * Connects and runs one handshake. Rejects with `pop_required`, before any handshake, if the
   * device needs a PoP and `target.pop` is null. Disconnects when it rejects and when `signal`
   * aborts first; once it has resolved, `signal` has no effect.
   */
  openSession(target: ProvisioningTarget, signal: AbortSignal): Promise<SecureSession>;
  /**
   * `openSession` limits its scan, connection and handshake separately. It then gets no overall
   * timeout, which would expire before a wrong PoP is recognized.
   */
  readonly hasStageTimeouts?: boolean;
  /** Called once the device has joined Wi-Fi: from then on, `name` can only mean another device. */
  clearCachedDevice?(name: string): void;
  /** Whether `openSession(target)` needs a tap: a browser's chooser or a hotspot prompt. */
  requiresUserGesture(target: ProvisioningTarget): boolean;
  /** Whether the server is unreachable while a session over `transport` is open. */
  blocksServerAccess(transport: TransportType): boolean;
}

/** Returns cryptographically secure random bytes. */
export type RandomBytesGenerator = (byteCount: number) => Uint8Array;
