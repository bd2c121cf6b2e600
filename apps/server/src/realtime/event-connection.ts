import type { Writable } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import { clientMessageSchema, EVENT_CLOSE_CODES, type ClientMessage } from '@sdc/contracts';
import type { Logger } from 'pino';
import { sessionRevocationChannel, type SessionService } from '../modules/accounts';
import { MINUTE_MS, type Timer } from '../platform/clock';
import { ServiceError } from '../platform/errors';
import { busInterruptionChannel, type EventBus } from '../platform/events/event-bus';
import { EventSocket } from './event-socket';
import { EventSubscription, type SubscriptionDependencies } from './event-subscription';

export const AUTHENTICATION_TIMEOUT_MS = 5000;
/** Covers a process that fails between the commit of a revocation and its announcement. */
const SESSION_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

export interface ConnectionDependencies extends SubscriptionDependencies {
  eventBus: EventBus;
  logger: Logger;
  sessionService: SessionService;
}

function parseClientMessage(data: Buffer): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Authenticates one WebSocket, and keeps its subscription for as long as the session is valid. */
export class EventConnection {
  private readonly socket: EventSocket;
  private readonly authenticationTimer: Timer;
  private readonly removeBusListeners: (() => void)[];
  /** Revocations that arrived while the access token was being verified. */
  private readonly revokedSessionIds = new Set<string>();
  private state: 'awaitingToken' | 'active' | 'closed' = 'awaitingToken';
  private sessionId: string | undefined;
  private sessionCheckTimer: Timer | undefined;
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
      eventBus.addListener(sessionRevocationChannel, ({ sessionIds }) => {
        for (const sessionId of sessionIds) this.handleRevocation(sessionId);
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
    const { sessionService, clock } = this.dependencies;
    const { userId, sessionId } = await sessionService.authenticateAccessToken(accessToken);
    if (this.revokedSessionIds.has(sessionId)) this.closeConnection('unauthenticated');
    if (this.state === 'closed') return;

    this.sessionId = sessionId;
    this.sessionCheckTimer = clock.startInterval(SESSION_CHECK_INTERVAL_MS, () => {
      sessionService.requireSession(sessionId).catch((error: unknown) => this.handleFailure(error));
    });
    this.subscription = new EventSubscription(
      { userId, socket: this.socket, handleFailure: (error) => this.handleFailure(error) },
      this.dependencies,
    );
    this.subscription.start();
  }

  private handleRevocation(sessionId: string): void {
    if (this.sessionId === undefined) this.revokedSessionIds.add(sessionId);
    else if (this.sessionId === sessionId) this.closeConnection('unauthenticated');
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
    this.sessionCheckTimer?.cancel();
    this.subscription?.stop();
    for (const removeListener of this.removeBusListeners) removeListener();
  }
}
