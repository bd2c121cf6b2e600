import type { ShareRequest, ShareTerms } from '@sdc/contracts';
import { t } from '../../i18n';
import type { DirectoryEntry } from '../../services';
import { formatDateTime } from '../../ui';

const DEFAULT_MAX_NAME_COUNT = 4;

export type NamedNode = Pick<DirectoryEntry, 'id' | 'name' | 'devices'>;

/** Returns "Kettle", "Kettle and Fan" or, past `maxNameCount`, "Kettle, Fan and 28 more". */
export function formatNameList(names: string[], maxNameCount = DEFAULT_MAX_NAME_COUNT): string {
  const items = [...names];
  if (items.length > maxNameCount) {
    const omittedNames = items.splice(maxNameCount - 1);
    items.push(t('sharing.names.remainder', { count: omittedNames.length }));
  }
  // Hermes lacks Intl.ListFormat.
  const lastName = items.pop() ?? '';
  if (items.length === 0) return lastName;
  return t('sharing.names.pair', { firstNames: items.join(', '), lastName });
}

/** A node that has not reported its devices is listed under its own name. */
export function listRequestedNames(nodes: ShareRequest['nodes']): string[] {
  return nodes.flatMap(({ name, deviceNames }) => (deviceNames.length > 0 ? deviceNames : name));
}

export function listDeviceNames(nodes: readonly NamedNode[]): string[] {
  return listRequestedNames(
    nodes.map(({ id, name, devices }) => ({
      id,
      name,
      deviceNames: devices.map(({ displayName }) => displayName),
    })),
  );
}

export function formatShareTerms({ accessLevel, accessExpiresAt }: ShareTerms): string {
  const level = t(`sharing.terms.levels.${accessLevel}`);
  if (accessExpiresAt === null) return level;
  return t('sharing.terms.until', { level, time: formatDateTime(accessExpiresAt) });
}
