import type { Member, ShareTerms } from '@sdc/contracts';
import { t } from '../../../i18n';
import type { IconName } from '../../../ui';
import { formatNameList, formatShareTerms, listDeviceNames, type NamedNode } from '../share-format';

export function formatDeviceNames(nodes: readonly NamedNode[], nodeIds: string[]): string {
  const ids = new Set(nodeIds);
  return formatNameList(listDeviceNames(nodes.filter(({ id }) => ids.has(id))));
}

export function listUnsharedNodeIds(ownedNodes: readonly NamedNode[], member: Member): string[] {
  const sharedIds = new Set(member.nodeIds);
  return ownedNodes.map(({ id }) => id).filter((id) => !sharedIds.has(id));
}

export function describeAllNodes(
  ownedNodes: readonly NamedNode[],
  excludedNodeIds: string[],
): string {
  const names = formatDeviceNames(ownedNodes, excludedNodeIds);
  return names === '' ? t('people.scopes.all') : t('people.scopes.allExcept', { names });
}

export function describeMemberNodes(ownedNodes: readonly NamedNode[], member: Member): string {
  return member.includesAllNodes
    ? describeAllNodes(ownedNodes, listUnsharedNodeIds(ownedNodes, member))
    : formatDeviceNames(ownedNodes, member.nodeIds);
}

export function describeOwnerNodes(nodes: readonly NamedNode[], owner: Member): string {
  const names = formatDeviceNames(nodes, owner.nodeIds);
  if (!owner.includesAllNodes) return names;
  return names === '' ? t('people.scopes.onlyNew') : t('people.scopes.theirs', { names });
}

export function describeMemberTerms(member: Member): string {
  return member.hasMixedTerms ? t('people.member.mixedTerms') : formatShareTerms(member);
}

export function getTermsIcon({ accessLevel, accessExpiresAt }: ShareTerms): IconName {
  if (accessExpiresAt !== null) return 'calendar-clock-outline';
  return accessLevel === 'view' ? 'eye-outline' : 'toggle-switch-outline';
}
