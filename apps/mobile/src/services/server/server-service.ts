import type { ServerInfo } from '@sdc/contracts';
import type { ReadonlyStore } from '../observable';

export interface ServerState {
  /** Origin of the server; null on a phone until the user selects one. */
  url: string | null;
  /** Last known info; null until the server has answered once. */
  info: ServerInfo | null;
}

type ServerSelectionErrorCode =
  | 'invalid_address'
  /** Plain HTTP to an address that is not private, loopback or `.local`. */
  | 'insecure_address'
  | 'server_unreachable'
  /** The address answers, but not as this product's server. */
  | 'unrecognized_server';

export class ServerSelectionError extends Error {
  override readonly name = 'ServerSelectionError';
  readonly code: ServerSelectionErrorCode;

  constructor(code: ServerSelectionErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export interface ServerService {
  state: ReadonlyStore<ServerState>;
  /** False in a browser, where the server is the origin of the page. */
  canSelectServer: boolean;
  /** Validates and stores `address` while signed out. Rejects with `ServerSelectionError`. */
  selectServer: (address: string) => Promise<void>;
}
