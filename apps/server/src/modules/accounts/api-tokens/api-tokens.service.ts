import {
  MAX_API_TOKEN_COUNT,
  type ApiToken,
  type ApiTokenRequest,
  type CreatedApiToken,
} from '@sdc/contracts';
import { runTransaction, type TransactionScope } from '../../../platform/database/transaction';
import { parseEndTime } from '../../../platform/end-time';
import { ServiceError } from '../../../platform/errors';
import { DomainEvent } from '../../../platform/events/domain-event';
import type { Principal, TokenCaller } from '../../../platform/http/authentication';
import { deriveObjectId } from '../../../platform/idempotency';
import type { Platform } from '../../../platform/platform';
import { hasAdminRole } from '../administration/admin-roles';
import { credentialRevocationChannel, isLastUseOutdated } from '../credentials';
import { ApiTokenSecrets } from './api-token-secrets';
import { ApiTokenRepository, type ApiTokenFilter, type ApiTokenRow } from './api-tokens.repository';

type ApiTokenDependencies = Pick<Platform, 'clock' | 'config' | 'database' | 'eventBus'>;

interface TokenAddress {
  userId: string;
  id: string;
}

function formatToken(row: ApiTokenRow): ApiToken {
  return {
    id: row.id,
    name: row.name,
    scopes: row.scopes,
    nodeIds: row.nodeIds ?? undefined,
    expiresAt: row.expiresAt?.toISOString(),
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

function createUnknownTokenError({ id }: TokenAddress): ServiceError {
  return new ServiceError('forbidden', `API token is not the caller's: id=${id}`);
}

export class ApiTokenService {
  /** Precedes the creation of a token for these nodes. A handler refuses it by throwing. */
  readonly nodeSelectionEvent = new DomainEvent<[userId: string, nodeIds: string[]]>();
  private readonly repository: ApiTokenRepository;
  private readonly secrets: ApiTokenSecrets;

  constructor(private readonly dependencies: ApiTokenDependencies) {
    this.repository = new ApiTokenRepository(dependencies.database);
    this.secrets = new ApiTokenSecrets(dependencies.config.appSecret);
  }

  async createToken(principal: Principal, request: ApiTokenRequest): Promise<CreatedApiToken> {
    const { clock, database } = this.dependencies;
    const { userId, sessionId } = principal;
    const fields = await this.validateRequest(userId, request);
    const token = this.secrets.generateSecret();
    const tokenHash = this.secrets.hashSecret(token);
    const id = deriveObjectId(userId, request.idempotencyKey);
    const row = await runTransaction(database, async (scope) => {
      const repository = new ApiTokenRepository(scope.transaction);
      if (!(await repository.lockUserOfSession(principal))) {
        throw new ServiceError('unauthenticated', `Session is revoked: sessionId=${sessionId}`);
      }
      await this.revokeTokens(scope, { userId, id });
      if ((await repository.countTokens(userId)) >= MAX_API_TOKEN_COUNT) {
        const detail = `Too many API tokens: maxTokenCount=${MAX_API_TOKEN_COUNT}`;
        const userMessage = `You already have ${MAX_API_TOKEN_COUNT} tokens. Revoke one first.`;
        throw new ServiceError('invalid_request', detail, { userMessage });
      }
      return repository.insertToken({
        ...fields,
        id,
        userId,
        tokenHash,
        createdAt: clock.getDate(),
      });
    });
    return { ...formatToken(row), token };
  }

  /** Includes expired tokens, so that the user can see why a program has stopped working. */
  async listTokens(userId: string): Promise<ApiToken[]> {
    return (await this.repository.listTokens({ userId })).map(formatToken);
  }

  async getToken(address: TokenAddress): Promise<ApiToken> {
    const [row] = await this.repository.listTokens(address);
    if (row === undefined) throw createUnknownTokenError(address);
    return formatToken(row);
  }

  async revokeToken(address: TokenAddress): Promise<void> {
    const { database } = this.dependencies;
    const ids = await runTransaction(database, (scope) => this.revokeTokens(scope, address));
    if (ids.length === 0) throw createUnknownTokenError(address);
  }

  /** Returns the ids of the revoked tokens. */
  async revokeTokens(scope: TransactionScope, filter: ApiTokenFilter): Promise<string[]> {
    const credentialIds = await new ApiTokenRepository(scope.transaction).deleteTokens(filter);
    if (credentialIds.length === 0) return [];
    scope.addCommitCallback(() => {
      this.dependencies.eventBus.publishMessage(credentialRevocationChannel, { credentialIds });
    });
    return credentialIds;
  }

  async verifySecret(secret: string): Promise<TokenCaller> {
    if (!this.secrets.hasValidChecksum(secret)) {
      throw new ServiceError('unauthenticated', 'API token is incomplete or of another server');
    }
    return this.recordTokenUse({ tokenHash: this.secrets.hashSecret(secret) });
  }

  /** Throws `unauthenticated` if the token is revoked or has expired. */
  async recordTokenUse(filter: { tokenHash: Buffer } | TokenAddress): Promise<TokenCaller> {
    const [row] = await this.repository.listTokens(filter);
    if (row === undefined) throw new ServiceError('unauthenticated', 'API token is revoked');
    const { id, userId, name, scopes, nodeIds, expiresAt, lastUsedAt } = row;
    const currentTime = this.dependencies.clock.getDate();
    if (expiresAt !== null && expiresAt <= currentTime) {
      const detail = `API token has expired: expiresAt=${expiresAt.toISOString()}`;
      throw new ServiceError('unauthenticated', detail);
    }
    if (isLastUseOutdated(lastUsedAt, currentTime.getTime())) {
      await this.repository.updateLastUse(id, currentTime);
    }
    const expiresAtMs = expiresAt?.getTime() ?? Infinity;
    return {
      userId,
      source: { type: 'apiToken', id, name },
      apiToken: { id, scopes, nodeIds: nodeIds && new Set(nodeIds), expiresAtMs },
    };
  }

  private async validateRequest(userId: string, request: ApiTokenRequest) {
    const { database } = this.dependencies;
    const hasFirmwareScope = request.scopes.includes('firmware');
    if (hasFirmwareScope && request.nodeIds) {
      throw new ServiceError('invalid_request', 'nodeIds does not apply to scope=firmware', {
        userMessage: 'A token for firmware covers every node, so it cannot have a device list',
      });
    }
    if (hasFirmwareScope && !(await hasAdminRole(database, userId))) {
      throw new ServiceError('forbidden', 'Scope requires an administrator: scope=firmware', {
        userMessage: 'Only an administrator can create a token for firmware',
      });
    }
    const currentTimeMs = this.dependencies.clock.getTimeMs();
    const expiresAt = parseEndTime('expiresAt', request.expiresAt ?? null, currentTimeMs);
    const nodeIds = request.nodeIds ? [...new Set(request.nodeIds)] : null;
    if (nodeIds) await this.nodeSelectionEvent.runHandlers(userId, nodeIds);
    return { name: request.name, scopes: [...new Set(request.scopes)], nodeIds, expiresAt };
  }
}
