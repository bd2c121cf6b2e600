import { PARAM_TYPES, type Node } from '@sdc/contracts';
import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { findServiceParam, useNode } from '../../services';
import { Button, Notice } from '../../ui';
import { getNodeHref } from '../device-links';

function countSchedules(node: Node): number {
  const schedules = findServiceParam(node, PARAM_TYPES.schedules)?.param.value;
  return Array.isArray(schedules) ? schedules.length : 0;
}

interface ScheduleReminderProps {
  nodeId: string;
  style?: StyleProp<ViewStyle>;
}

/** Links to the node's schedules, if it has any, since they outlive their author's access. */
export function ScheduleReminder({ nodeId, style }: ScheduleReminderProps) {
  const node = useNode(nodeId);
  const count = node ? countSchedules(node) : 0;
  if (!node || count === 0) return null;

  return (
    <Notice
      icon="calendar-clock-outline"
      title={t('sharing.schedules.title', { name: node.name, count })}
      message={t('sharing.schedules.message')}
      style={style}
      action={
        <Button
          variant="text"
          size="small"
          label={t('sharing.schedules.review')}
          onPress={() => router.navigate(getNodeHref(nodeId, 'schedules'))}
        />
      }
    />
  );
}
