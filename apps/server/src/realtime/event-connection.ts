import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import { clientMessageSchema, EVENT_CLOSE_CODES, type ClientMessage } from '@sdc/contracts';
import type { Logger } from 'pino';
import {
  credentialRevocationChannel,
  getCredentialId,
  type Authenticator,
} from '../modules/accounts';
import { MINUTE_MS, type Timer } from '../platform/clock';
import type { ConcurrencyLimiter } from '../platform/concurrency-limiter';
import { ServiceError } from '../platform/errors';
import { busInterruptionChannel, type EventBus } from '../platform/events/event-bus';
import type { Caller } from '../platform/http/authentication';
import { EventSocket } from './event-socket';
import { EventSubscription, type SubscriptionDependencies } from './event-subscription';

export const AUTHENTICATION_TIMEOUT_MS = 5000;
/** Keeps `lastUsedAt` current, and covers a revocation whose process failed to announce it. */
const CREDENTIAL_CHECK_INTERVAL_MS = MINUTE_MS;

export interface ConnectionDependencies extends SubscriptionDependencies {
  eventBus: EventBus;
  logger: Logger;
  authenticator: Authenticator;
  credentialSocketLimiter: ConcurrencyLimiter;
  userSocketLimiter: ConcurrencyLimiter;
}

function parseClientMessage(data: Buffer): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Authenticates one WebSocket, and keeps its subscription for as long as its credential is valid. */
export class EventConnection {
  private readonly socket: EventSocket;
  private readonly authenticationTimer: Timer;
  private readonly removeBusListeners: (() => void)[];
  /** Revocations that arrived while the access token was being verified. */
  private readonly revokedCredentialIds = new Set<string>();
  private state: 'awaitingToken' | 'active' | 'closed' = 'awaitingToken';
  private credentialId: string | undefined;
  private credentialTimer: Timer | undefined;
  private subscription: EventSubscription | undefined;

  constructor(
    private readonly webSocket: WebSocket,
    networkSocket: Writable,
    private readonly dependencies: ConnectionDependencies,
  ) {
    const { clock, eventBus } = dependencies;
    this.socket = new EventSocket(webSocket, networkSocket);
    this.authenticationTimer = clock.startTimeout(AUTHENTICATION_TIMEOUT_MS, () => {
      this.closeConnection('authenticationTimeout');
    });
    this.removeBusListeners = [
      eventBus.addListener(busInterruptionChannel, () => this.closeConnection('resynchronize')),
      eventBus.addListener(credentialRevocationChannel, ({ credentialIds }) => {
        for (const credentialId of credentialIds) this.handleRevocation(credentialId);
      }),
    ];
    webSocket.on('message', (data: Buffer) => this.handleMessage(parseClientMessage(data)));
    webSocket.once('close', () => this.releaseResources());
  }

  private handleMessage(message: ClientMessage | undefined): void {
    if (this.state === 'awaitingToken' && message?.type === 'authenticate') {
      this.state = 'active';
      this.authenticationTimer.cancel();
      this.startSubscription(message.accessToken).catch((error: unknown) => {
        this.handleFailure(error);
      });
    } else if (this.state === 'active' && message?.type === 'ping') {
      this.socket.sendEvent({ type: 'pong' });
    } else {
      this.closeConnection('invalidMessage');
    }
  }

  private async startSubscription(accessToken: string): Promise<void> {
    const { authenticator, credentialSocketLimiter, userSocketLimiter } = this.dependencies;
    const caller = await authenticator.authenticateAccessToken(accessToken);
    this.credentialId = getCredentialId(caller);
    if (this.revokedCredentialIds.has(this.credentialId)) this.closeConnection('unauthenticated');
    if (this.state === 'closed') return;
    const isAdmitted =
      credentialSocketLimiter.admitResource(this.credentialId, this.webSocket) &&
      userSocketLimiter.admitResource(caller.userId, this.webSocket);
    if (!isAdmitted) {
      this.closeConnection('tooManySockets');
      return;
    }

    this.subscription = new EventSubscription(
      { actor: caller, socket: this.socket, handleFailure: (error) => this.handleFailure(error) },
      this.dependencies,
    );
    this.subscription.start();
    this.watchCredential(caller);
  }

  /** Checks the credential periodically, and closes the socket when its API token expires. */
  private watchCredential(caller: Caller): void {
    const { authenticator, clock } = this.dependencies;
    const remainingMs = (caller.apiToken?.expiresAtMs ?? Infinity) - clock.getTimeMs();
    if (remainingMs <= 0) {
      this.closeConnection('unauthenticated');
      return;
    }
    const delayMs = Math.min(remainingMs, CREDENTIAL_CHECK_INTERVAL_MS);
    this.credentialTimer = clock.startTimeout(delayMs, () => {
      authenticator
        .recordCredentialUse(caller)
        .catch((error: unknown) => this.handleFailure(error));
      this.watchCredential(caller);
    });
  }

  private handleRevocation(credentialId: string): void {
    if (this.credentialId === undefined) this.revokedCredentialIds.add(credentialId);
    else if (this.credentialId === credentialId) this.closeConnection('unauthenticated');
  }

  private handleFailure(error: unknown): void {
    if (error instanceof ServiceError && error.code === 'unauthenticated') {
      this.closeConnection('unauthenticated');
      return;
    }
    this.dependencies.logger.warn({ err: error }, 'Event subscription failed');
    this.closeConnection('resynchronize');
  }

  private closeConnection(reason: keyof typeof EVENT_CLOSE_CODES): void {
    this.releaseResources();
    this.webSocket.close(EVENT_CLOSE_CODES[reason], reason);
  }

  private releaseResources(): void {
    this.state = 'closed';
    this.authenticationTimer.cancel();
    this.credentialTimer?.cancel();
    this.subscription?.stop();
    for (const removeListener of this.removeBusListeners) removeListener();
  }
}
