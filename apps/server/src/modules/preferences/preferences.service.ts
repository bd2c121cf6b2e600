import { isDeepStrictEqual } from 'node:util';
import {
  applyPreferenceOperations,
  MAX_PREFERENCE_LIST_LENGTH,
  type DeviceReference,
  type PreferenceOperation,
  type Preferences,
} from '@sdc/contracts';
import { acquireAdvisoryLock, runTransaction } from '../../platform/database/transaction';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type { NodeAccessService } from '../nodes';
import { userEventChannel } from '../notifications';
import { PreferenceRepository } from './preferences.repository';

interface PreferenceDependencies extends Pick<Platform, 'database' | 'eventBus'> {
  nodeAccessService: NodeAccessService;
}

function requireBoundedLists(preferences: Preferences): void {
  for (const [list, items] of Object.entries(preferences)) {
    if (!Array.isArray(items) || items.length <= MAX_PREFERENCE_LIST_LENGTH) continue;
    throw new ServiceError(
      'invalid_request',
      `Preference list is too long: list=${list}, length=${items.length}, maxLength=${MAX_PREFERENCE_LIST_LENGTH}`,
      { userMessage: `This list holds at most ${MAX_PREFERENCE_LIST_LENGTH} entries` },
    );
  }
}

export class PreferenceService {
  constructor(private readonly dependencies: PreferenceDependencies) {}

  getPreferences(userId: string): Promise<Preferences> {
    return new PreferenceRepository(this.dependencies.database).getPreferences(userId);
  }

  async applyOperations(userId: string, operations: PreferenceOperation[]): Promise<Preferences> {
    const nodeIds = operations.flatMap((operation) =>
      operation.type === 'addDevices' ? operation.devices.map(({ nodeId }) => nodeId) : [],
    );
    const { nodeAccessService } = this.dependencies;
    await nodeAccessService.requireGrants({ userId }, [...new Set(nodeIds)], 'read');
    return this.updatePreferences(userId, (current) =>
      applyPreferenceOperations(current, operations),
    );
  }

  async removeInaccessibleDevices(userId: string): Promise<void> {
    await this.updatePreferences(userId, async (current, repository) => {
      const nodeIds = new Set(await repository.listInaccessibleNodeIds(userId));
      const isAccessible = ({ nodeId }: DeviceReference) => !nodeIds.has(nodeId);
      return {
        ...current,
        favorites: current.favorites.filter(isAccessible),
        hiddenDevices: current.hiddenDevices.filter(isAccessible),
        deviceOrder: current.deviceOrder.filter(isAccessible),
      };
    });
  }

  private updatePreferences(
    userId: string,
    applyChange: (
      current: Preferences,
      repository: PreferenceRepository,
    ) => Preferences | Promise<Preferences>,
  ): Promise<Preferences> {
    const { database, eventBus } = this.dependencies;
    return runTransaction(database, async ({ transaction, addCommitCallback }) => {
      await acquireAdvisoryLock(transaction, `preferences:${userId}`);
      const repository = new PreferenceRepository(transaction);
      const current = await repository.getPreferences(userId);
      const changed = await applyChange(current, repository);
      if (isDeepStrictEqual(changed, current)) return current;

      requireBoundedLists(changed);
      const preferences = { ...changed, version: current.version + 1 };
      await repository.savePreferences(userId, preferences);
      addCommitCallback(() => {
        const event = { type: 'preferences.updated', preferences } as const;
        eventBus.publishMessage(userEventChannel, { userIds: [userId], event });
      });
      return preferences;
    });
  }
}
