import { getPersonName, type Node } from '@sdc/contracts';
import { t } from '../../../i18n';
import { DetailLine } from '../../../ui';
import { formatNameList } from '../share-format';
import { useMembersQuery } from './people-queries';

/** Names the members who get every node that the user adds. */
export function FutureSharesNote() {
  const members = useMembersQuery().data?.filter(({ includesAllNodes }) => includesAllNodes) ?? [];
  if (members.length === 0) return null;
  const names = formatNameList(members.map(getPersonName));
  return (
    <DetailLine icon="account-multiple-outline" text={t('people.newDevices.future', { names })} />
  );
}

/** Names the members who got the node that has just been added. */
export function NewSharesNote({ node }: { node: Node }) {
  if (node.shares.length === 0) return null;
  const names = formatNameList(node.shares.map(getPersonName));
  return (
    <DetailLine icon="account-multiple-outline" text={t('people.newDevices.shared', { names })} />
  );
}
