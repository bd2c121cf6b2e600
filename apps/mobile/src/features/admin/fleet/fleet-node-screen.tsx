import type { FleetNodeDetail } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import { formatDateTime, formatDuration, ListCard, ListRow, Screen, Section } from '../../../ui';
import { CommandDialog, type CommandName } from '../command-dialog';
import { UpdateFirmwareRow } from '../firmware/new-rollout-screen';
import { QueryContent } from '../query-content';
import { NodeStatus, useFleetNodeQuery, useNodeTexts } from './node-status';

const DETAIL_NAMES = ['owner', 'model', 'fwVersion', 'id', 'macAddress'] as const;

function ConnectionHistory({
  node: { online, onlineChangedAt, offlineIntervals },
}: {
  node: FleetNodeDetail;
}) {
  return (
    <Section title={t('admin.node.history')}>
      <ListCard dividerInset="icon">
        <ListRow
          icon={online ? 'cloud-check-outline' : 'cloud-off-outline'}
          title={t(online ? 'common.online' : 'common.offline')}
          subtitle={
            onlineChangedAt === null
              ? t('admin.node.neverConnected')
              : t('admin.node.since', { time: formatDateTime(onlineChangedAt) })
          }
        />
        {offlineIntervals.map(({ startTime, endTime }) => (
          <ListRow
            key={`${startTime} ${endTime}`}
            icon="cloud-off-outline"
            title={t('admin.node.outage', {
              duration: formatDuration(
                Math.ceil((Date.parse(endTime) - Date.parse(startTime)) / 1000),
              ),
            })}
            subtitle={formatDateTime(startTime)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function NodeDetails({ node }: { node: FleetNodeDetail }) {
  const texts = useNodeTexts(node);
  const [command, setCommand] = useState<CommandName | null>(null);
  return (
    <>
      <ListCard>
        <ListRow title={t('admin.fleet.columns.status')} trailing={<NodeStatus node={node} />} />
        {DETAIL_NAMES.map((name) => (
          <ListRow key={name} title={t(`admin.fleet.columns.${name}`)} value={texts[name]} />
        ))}
      </ListCard>
      {!node.isRevoked && <UpdateFirmwareRow nodeId={node.id} />}
      <ListCard dividerInset="icon">
        {node.ownerEmail !== null && (
          <ListRow
            tone="error"
            icon="link-variant-off"
            title={t('admin.node.release')}
            onPress={() => setCommand('releaseNode')}
          />
        )}
        {!node.isRevoked && (
          <ListRow
            tone="error"
            icon="shield-alert-outline"
            title={t('admin.node.revoke')}
            onPress={() => setCommand('revokeNode')}
          />
        )}
      </ListCard>
      <ConnectionHistory node={node} />
      {command && (
        <CommandDialog command={command} target={texts} onClose={() => setCommand(null)} />
      )}
    </>
  );
}

export function FleetNodeScreen() {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  const query = useFleetNodeQuery(nodeId);
  const name = query.data?.name ?? '';
  return (
    <Screen title={name || t('admin.node.title')} parentHref="/admin">
      <QueryContent query={query}>{(node) => <NodeDetails node={node} />}</QueryContent>
    </Screen>
  );
}
