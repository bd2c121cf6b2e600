import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { isNodeActionAllowed } from '../../services';
import { ListCard, Notice, Screen, Section, spacing } from '../../ui';
import { UpdateFirmwareRow } from '../admin';
import { FirmwareUpdateCard } from '../firmware';
import { MaintenanceSection, TimeZoneSection } from '../maintenance';
import { NodeGuard } from '../loading-states';
import { NodeRulesSection } from '../rules';
import { ChangeWifiRow } from './change-wifi-row';
import { EndAccessRow, type EndAccessRowProps } from './end-access-row';
import { NameRow } from './name-row';
import { NodeDevices } from './node-devices';
import { AccessTerms, NodeProperties } from './node-properties';
import { NodeLinks } from './node-links';
import { NodeSummary } from './node-summary';
import { OfflineAlertRow } from './offline-alert-row';
import { RoomRow } from './room-row';

function NodeDetail({ node, onCloseMessageChange }: EndAccessRowProps) {
  const canManage = isNodeActionAllowed(node, 'manage');
  return (
    <Screen title={t('nodes.title')}>
      <NodeSummary node={node} />
      {node.isSetupUnfinished && (
        <Notice
          title={t('nodes.setupUnfinished.title')}
          message={t('nodes.setupUnfinished.message')}
        />
      )}
      {canManage && <FirmwareUpdateCard node={node} />}
      <NodeLinks node={node} />
      <NodeDevices devices={node.devices} />
      {canManage && <NodeRulesSection node={node} />}
      {node.access.role === 'secondary' && <AccessTerms node={node} />}
      <Section title={t('nodes.sections.settings')}>
        <ListCard dividerInset="icon">
          {canManage && <NameRow node={node} />}
          {canManage && <RoomRow node={node} />}
          {canManage && <ChangeWifiRow />}
          <OfflineAlertRow node={node} />
        </ListCard>
      </Section>
      <TimeZoneSection node={node} />
      <NodeProperties node={node} />
      <UpdateFirmwareRow nodeId={node.id} />
      <MaintenanceSection node={node} />
      <ListCard style={styles.endAccess}>
        <EndAccessRow node={node} onCloseMessageChange={onCloseMessageChange} />
      </ListCard>
    </Screen>
  );
}

export function NodeDetailScreen() {
  const [closeMessage, setCloseMessage] = useState<string>();
  return (
    <NodeGuard title={t('nodes.title')} closeMessage={closeMessage}>
      {(node) => <NodeDetail key={node.id} node={node} onCloseMessageChange={setCloseMessage} />}
    </NodeGuard>
  );
}

const styles = StyleSheet.create({ endAccess: { marginTop: spacing.sm } });
