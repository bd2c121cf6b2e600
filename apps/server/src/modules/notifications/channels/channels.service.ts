import { hash } from 'node:crypto';
import {
  MAX_CHANNEL_COUNT,
  URL_SCHEMA_BY_CHANNEL_TYPE,
  type Channel,
  type ChannelChanges,
  type ChannelRequest,
  type CreatedChannel,
} from '@sdc/contracts';
import { z } from 'zod';
import type { Database } from '../../../platform/database/database';
import { acquireAdvisoryLock, runTransaction } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';
import type { Principal } from '../../../platform/http/authentication';
import { parseRequestPart } from '../../../platform/http/request-validation';
import { deriveObjectId } from '../../../platform/idempotency';
import {
  buildMailChannel,
  ChannelRepository,
  type ChannelAddress,
  type ChannelRow,
  type NewChannel,
} from './channels.repository';
import { createDestination, type DestinationCodec } from './destinations';

function createFieldError(fieldName: string, { type }: ChannelRow): ServiceError {
  return new ServiceError('invalid_request', `body.${fieldName}: Not editable: type=${type}`);
}

/** The channels that users configure. */
export class ChannelService {
  private readonly repository: ChannelRepository;

  constructor(
    private readonly database: Database,
    private readonly codec: DestinationCodec,
  ) {
    this.repository = new ChannelRepository(database);
  }

  async listChannels({ userId, sessionId }: Principal): Promise<Channel[]> {
    const rows = await this.repository.listChannels({ userId });
    return Promise.all(rows.map((row) => this.formatChannel(row, sessionId)));
  }

  async getChannel({ userId, sessionId }: Principal, id: string): Promise<Channel> {
    return this.formatChannel(await this.requireChannel({ userId, id }), sessionId);
  }

  async requireChannel(address: ChannelAddress): Promise<ChannelRow> {
    const [row] = await this.repository.listChannels(address);
    if (row !== undefined) return row;
    throw new ServiceError('forbidden', `Channel is not the caller's: id=${address.id}`);
  }

  async createChannel(principal: Principal, request: ChannelRequest): Promise<CreatedChannel> {
    const { userId, sessionId } = principal;
    const { type, isEnabled = true } = request;
    if (type === 'email') {
      const { isFallback = false } = request;
      const id = await this.saveChannel({ ...buildMailChannel(userId), isEnabled, isFallback });
      return this.getChannel(principal, id);
    }
    const destination = createDestination(request);
    const id = await this.saveChannel({
      userId,
      type,
      isEnabled,
      encryptedDestination: await this.codec.encryptDestination(destination),
      ...(request.type === 'webPush'
        ? { sessionId, destinationKey: hash('sha256', destination.url) }
        : { destinationKey: deriveObjectId(userId, request.idempotencyKey) }),
    });
    const secret = destination.type === 'webhook' ? destination.secret : undefined;
    return { ...(await this.getChannel(principal, id)), secret };
  }

  async updateChannel(principal: Principal, id: string, changes: ChannelChanges): Promise<Channel> {
    const { isEnabled, isFallback, url, version } = changes;
    const row = await this.requireChannel({ userId: principal.userId, id });
    if (isFallback !== undefined && row.type !== 'email') throw createFieldError('isFallback', row);
    const columns = { isEnabled, isFallback, ...(await this.buildUrlChange(row, url)) };
    if (!(await this.repository.updateChannel({ id, version }, columns))) {
      throw new ServiceError('version_conflict', `Channel has changed: id=${id}`);
    }
    return this.getChannel(principal, id);
  }

  async deleteChannel(address: ChannelAddress): Promise<void> {
    const { id } = await this.requireChannel(address);
    await this.repository.deleteChannel(id);
  }

  private saveChannel(channel: NewChannel): Promise<string> {
    const { userId, sessionId, destinationKey, type } = channel;
    return runTransaction(this.database, async ({ transaction }) => {
      await acquireAdvisoryLock(transaction, `channels:${userId}`);
      const repository = new ChannelRepository(transaction);
      const previousCount = (await repository.listChannels({ userId })).length;
      if (sessionId && destinationKey) {
        await repository.deleteReplacedSubscriptions(sessionId, destinationKey);
      }
      const id = await repository.saveChannel(channel);
      const channelCount = (await repository.listChannels({ userId })).length;
      // A user at the limit can still turn off the mails that are sent by default.
      if (type === 'email' || channelCount <= Math.max(MAX_CHANNEL_COUNT, previousCount)) return id;
      const detail = `Too many channels: maxChannelCount=${MAX_CHANNEL_COUNT}`;
      const userMessage = `You already have ${MAX_CHANNEL_COUNT} channels. Remove one first.`;
      throw new ServiceError('invalid_request', detail, { userMessage });
    });
  }

  private async buildUrlChange(row: ChannelRow, url: string | undefined) {
    if (url === undefined) return {};
    const destination = await this.loadEditableDestination(row);
    if (destination === null) throw createFieldError('url', row);
    if (url === destination.url) return {};
    const schema = z.object({ url: URL_SCHEMA_BY_CHANNEL_TYPE[destination.type] });
    parseRequestPart('body', schema, { url });
    const encryptedDestination = await this.codec.encryptDestination({ ...destination, url });
    return { encryptedDestination, lastResult: null };
  }

  private async loadEditableDestination({ encryptedDestination }: ChannelRow) {
    const destination = await this.codec.decryptDestination(encryptedDestination);
    return destination?.type === 'webPush' ? null : destination;
  }

  private async formatChannel(row: ChannelRow, sessionId: string): Promise<Channel> {
    return {
      id: row.id,
      type: row.type,
      url: (await this.loadEditableDestination(row))?.url,
      clientName: row.clientName ?? undefined,
      isCurrent: row.type === 'webPush' ? row.sessionId === sessionId : undefined,
      isEnabled: row.isEnabled,
      isFallback: row.isFallback ?? undefined,
      lastResult: row.lastResult,
      version: row.version,
    };
  }
}
