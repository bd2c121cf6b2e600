import type { ShareRequest } from '@sdc/contracts';
import { t } from '../../../i18n';
import { useNodeStore } from '../../../services';
import { IconDisc, ListCard, ListRow, Section, useTimeUntil } from '../../../ui';
import { DecisionButton } from '../decision-button';
import { formatShareTerms } from '../share-format';

function PendingRow({ request }: { request: ShareRequest }) {
  const timeUntil = useTimeUntil(request.expiresAt);
  const otherNodeCount = request.nodeIds.length - 1;
  const lines = [
    request.kind === 'transfer' ? t('sharing.requests.transfer') : formatShareTerms(request),
    // Cancel closes the request for all of its nodes.
    ...(otherNodeCount > 0 ? [t('sharing.requests.otherNodes', { count: otherNodeCount })] : []),
    t('sharing.requests.expiry', { timeUntil }),
  ];
  return (
    <ListRow
      leading={<IconDisc icon="clock-outline" />}
      title={request.toEmail}
      subtitle={lines.join('\n')}
      action={<DecisionButton request={request} decision="cancel" variant="text" size="small" />}
    />
  );
}

export function PendingSection({ nodeId }: { nodeId: string }) {
  const outgoingRequests = useNodeStore((state) => state.shareRequests.outgoing);
  const requests = outgoingRequests.filter(({ nodeIds }) => nodeIds.includes(nodeId));
  if (requests.length === 0) return null;

  return (
    <Section title={t('sharing.requests.pending')}>
      <ListCard dividerInset="disc">
        {requests.map((request) => (
          <PendingRow key={request.id} request={request} />
        ))}
      </ListCard>
    </Section>
  );
}
