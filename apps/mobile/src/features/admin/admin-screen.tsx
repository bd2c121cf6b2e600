import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { EmptyState, Screen, SegmentedControl, useWindowLayout } from '../../ui';
import { ActionLogSection } from './action-log-section';
import { useIsAdmin } from './admin-queries';
import { FirmwareSection } from './firmware/firmware-section';
import { useFleetSummary } from './fleet/fleet-filters';
import { FleetSection } from './fleet/fleet-section';
import { ServerSection } from './server/server-section';
import { UsersSection } from './users/users-section';

const SECTIONS = [
  { name: 'fleet', Content: FleetSection },
  { name: 'firmware', Content: FirmwareSection },
  { name: 'users', Content: UsersSection },
  { name: 'server', Content: ServerSection },
  { name: 'log', Content: ActionLogSection },
] as const;

function AdminSections() {
  const { isCompact } = useWindowLayout();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const activeSection = SECTIONS.find(({ name }) => name === section) ?? SECTIONS[0];
  const summary = useFleetSummary();
  return (
    <Screen
      title={t('admin.title')}
      subtitle={
        summary
          ? t('admin.summary', { count: summary.nodeCount, offlineCount: summary.offlineCount })
          : t('admin.description')
      }
      variant={isCompact ? 'back' : 'tab'}
      parentHref="/settings"
      width="full"
      subheader={
        <SegmentedControl
          role="tablist"
          label={t('admin.title')}
          options={SECTIONS.map(({ name }) => ({
            value: name,
            label: t(`admin.sections.${name}`),
          }))}
          value={activeSection.name}
          onValueChange={(name) => router.setParams({ section: name })}
          size={isCompact ? 'small' : 'regular'}
          style={styles.tabs}
        />
      }
    >
      <activeSection.Content />
    </Screen>
  );
}

export function AdminScreen() {
  if (useIsAdmin()) return <AdminSections />;
  return (
    <Screen title={t('admin.title')}>
      <EmptyState
        illustration="icon"
        icon="shield-lock-outline"
        title={t('admin.refusal.title')}
        message={t('admin.refusal.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { maxWidth: 520 } });
