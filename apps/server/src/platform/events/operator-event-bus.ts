import { sql, type QueryExecutorProvider } from 'kysely';
import { serializeEnvelope } from './bus-envelope';
import { busInterruptionChannel, type Channel, type EventBus } from './event-bus';

/** PostgreSQL refuses a NOTIFY payload of this size or larger. */
const NOTIFY_PAYLOAD_LIMIT_BYTES = 8000;

/** The bus of the operator CLI. It reaches every server process through PostgreSQL NOTIFY. */
export class OperatorEventBus implements EventBus {
  private readonly pendingPayloads: string[] = [];

  constructor(
    private readonly database: QueryExecutorProvider,
    private readonly namespace: string,
  ) {}

  publishMessage<Message>(channel: Channel<Message>, message: Message): void {
    const payload = serializeEnvelope(channel, message);
    this.pendingPayloads.push(
      Buffer.byteLength(payload) < NOTIFY_PAYLOAD_LIMIT_BYTES
        ? payload
        : serializeEnvelope(busInterruptionChannel, null),
    );
  }

  /** Ignores the listener: the CLI has no connections or caches to keep current. */
  addListener(): () => void {
    return () => undefined;
  }

  /** Sends the published messages. The CLI calls this before it exits. */
  async flushMessages(): Promise<void> {
    for (const payload of this.pendingPayloads.splice(0)) {
      await sql`select pg_notify(${this.namespace}, ${payload})`.execute(this.database);
    }
  }
}
