import type { Notification } from '@sdc/contracts';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import {
  Button,
  IconDisc,
  sizes,
  spacing,
  Tag,
  Text,
  Touchable,
  useSnackbar,
  useTheme,
  useTimeAgo,
  type IconName,
  type PaletteName,
} from '../../ui';
import { canReleaseNode, getNotificationHref } from './notification-rules';
import { useMarkReadMutation } from './read-state';

const APPEARANCE_BY_TYPE: Record<Notification['type'], { icon: IconName; palette: PaletteName }> = {
  'shareRequest.received': { icon: 'account-plus', palette: 'blue' },
  'shareRequest.accepted': { icon: 'account-check', palette: 'teal' },
  'shareRequest.declined': { icon: 'account-remove', palette: 'violet' },
  'invitation.accepted': { icon: 'account-check', palette: 'teal' },
  'access.removed': { icon: 'account-minus', palette: 'violet' },
  'access.reduced': { icon: 'account-edit', palette: 'violet' },
  'access.expired': { icon: 'account-clock', palette: 'violet' },
  'node.historyLimited': { icon: 'chart-line', palette: 'coral' },
  'node.associationConflict': { icon: 'shield-alert', palette: 'coral' },
  'account.passwordReset': { icon: 'shield-key-outline', palette: 'amber' },
  'account.channelsDisabled': { icon: 'shield-key-outline', palette: 'amber' },
  'server.problem': { icon: 'server-outline', palette: 'coral' },
  'rule.message': { icon: 'bell-outline', palette: 'blue' },
  'rule.problem': { icon: 'alert-circle', palette: 'coral' },
  'firmware.available': { icon: 'chip', palette: 'blue' },
  'firmware.scheduled': { icon: 'chip', palette: 'blue' },
  'firmware.failed': { icon: 'chip', palette: 'coral' },
  'node.alert': { icon: 'alert', palette: 'amber' },
  'node.offline': { icon: 'cloud-off-outline', palette: 'coral' },
};

interface NotificationRowProps {
  notification: Notification;
  onRelease: (node: DirectoryEntry) => void;
}

export function NotificationRow({ notification, onRelease }: NotificationRowProps) {
  const { id, type, title, body, nodeId, createdAt, isRead } = notification;
  const { icon, palette } = APPEARANCE_BY_TYPE[type];
  const { palettes } = useTheme();
  const showSnackbar = useSnackbar();
  const timeAgo = useTimeAgo(createdAt);
  const markReadMutation = useMarkReadMutation();
  const node = useNodeStore((state) => state.directory).find((entry) => entry.id === nodeId);

  function markRead() {
    if (!isRead) markReadMutation.mutate([id]);
  }

  function openTarget() {
    markRead();
    const href = getNotificationHref(notification, node);
    if (href === null) showSnackbar(t('nodes.unavailable'));
    else if (notification.ruleId || node) router.navigate(href);
    // Devices and Sharing requests are under this screen in the stack.
    else router.dismissTo(href);
  }

  return (
    <>
      <Touchable onPress={openTarget} style={styles.row}>
        <IconDisc icon={icon} backgroundColor={isRead ? undefined : palettes[palette].fillColor} />
        <View style={styles.texts}>
          <Text weight={isRead ? 'medium' : 'semibold'}>{title}</Text>
          <Text variant="bodyMedium" color={isRead ? 'onSurfaceVariant' : 'onSurface'}>
            {body}
          </Text>
          <View style={styles.status}>
            {!isRead && <Tag label={t('notifications.unread')} />}
            <Text variant="labelMedium" color="onSurfaceVariant">
              {timeAgo}
            </Text>
          </View>
        </View>
      </Touchable>
      {node && canReleaseNode(notification, node) && (
        <Button
          variant="tonal"
          size="small"
          label={t('notifications.release.action')}
          onPress={() => {
            markRead();
            onRelease(node);
          }}
          style={styles.releaseButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -4,
  },
  texts: { flex: 1 },
  status: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  releaseButton: {
    alignSelf: 'flex-start',
    marginRight: spacing.lg,
    marginBottom: spacing.md,
    marginLeft: spacing.lg + sizes.iconDisc + spacing.md,
  },
});
