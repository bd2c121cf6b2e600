import type { ActivityEntry, Device } from '@sdc/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { daysInWeek } from 'date-fns/constants';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  findByName,
  isNodeActionAllowed,
  useAuthState,
  useNodeStore,
  useNode,
} from '../../services';
import {
  Button,
  Card,
  formatDate,
  formatTime,
  radii,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
} from '../../ui';
import { getValueWording, useValueFormat } from '../controls';
import { escapeDeviceName, getNodeHref } from '../device-links';
import { describeDeviceChange } from './device-sentence';
import { EntryDisc } from './entry-disc';
import { getScene } from './entry-groups';
import { getCauseName } from './entry-sentence';
import { listEntries } from './activity-pages';
import { useActivityQuery } from './use-activity-query';

const ENTRY_COUNT = 3;

function formatEntryTime(createdAt: string): string {
  const ageDays = differenceInCalendarDays(Date.now(), createdAt);
  if (ageDays === 0) return formatTime(createdAt);
  const weekday = new Date(createdAt).toLocaleDateString(undefined, { weekday: 'short' });
  return ageDays < daysInWeek ? `${weekday} ${formatTime(createdAt)}` : formatDate(createdAt);
}

function RecentEntry({ entry, device }: { entry: ActivityEntry; device: Device }) {
  const { detail, createdAt } = entry;
  const { temperatureUnit } = useValueFormat();
  const actor = getCauseName(entry, useAuthState().user?.id, useNode(entry.nodeId));
  if (detail.type !== 'param.changed') return null;
  const param = findByName(device.params, detail.param);
  const wording = param && getValueWording(device, param, detail.value);
  const scene = getScene(entry);
  const cause =
    scene && actor !== null ? t('activity.byScene', { sentence: actor, name: scene.name }) : actor;

  return (
    <View style={styles.row}>
      <EntryDisc entry={entry} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" weight={wording ? 'semibold' : 'medium'}>
          {wording?.state ?? describeDeviceChange(detail, { device, temperatureUnit }, actor)}
        </Text>
        {wording && (
          <Text variant="labelMedium" color="onSurfaceVariant">
            {cause ?? t('activity.recent.atDevice')}
          </Text>
        )}
      </View>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {formatEntryTime(createdAt)}
      </Text>
    </View>
  );
}

/** The latest changes of one device. */
export function RecentActivityCard({ device }: { device: Device }) {
  const { nodeId, name: deviceName } = device;
  const { data, error } = useActivityQuery({ nodeId, deviceName, kind: 'change' });
  const canSeeAll = useNodeStore(({ nodesById }) => {
    const node = nodesById.get(nodeId);
    return node !== undefined && isNodeActionAllowed(node, 'manage');
  });
  const title = canSeeAll ? t('activity.recent.title') : t('activity.recent.ownTitle');
  const entries = listEntries(data?.pages ?? []).slice(0, ENTRY_COUNT);
  const href = `${getNodeHref(nodeId, 'activity')}?device=${encodeURIComponent(escapeDeviceName(deviceName))}`;

  function renderPlaceholder() {
    return data || error ? (
      <Text variant="bodyMedium" color="onSurfaceVariant">
        {data ? t('activity.empty.title') : t('activity.loadFailed')}
      </Text>
    ) : (
      <SkeletonGroup>
        <Skeleton height={sizes.row} borderRadius={radii.field} />
      </SkeletonGroup>
    );
  }

  return (
    <Card role="region" aria-label={title}>
      <View style={[styles.row, styles.header]}>
        <Text variant="titleMedium" style={styles.texts}>
          {title}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('activity.recent.seeAll')}
          onPress={() => router.navigate(href)}
        />
      </View>
      {entries.length === 0
        ? renderPlaceholder()
        : entries.map((entry) => <RecentEntry key={entry.id} entry={entry} device={device} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  texts: { flex: 1 },
});
