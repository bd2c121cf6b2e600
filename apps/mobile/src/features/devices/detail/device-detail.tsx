import { findRoleParam, type Device, type Node } from '@sdc/contracts';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { isNodeActionAllowed } from '../../../services';
import { Card, ListCard, Notice, spacing } from '../../../ui';
import { RecentActivityCard } from '../../activity';
import { ConnectedParamControl, ValueGrid } from '../../controls';
import { HistoryCard, useUsageToday } from '../../history';
import { NameRow, RoomRow, SchedulesRow } from '../../nodes';
import { DeviceTimers } from '../../rules';
import { canHaveSchedules } from '../../schedules';
import { DefaultHero } from '../kinds/default-hero';
import { findKindView } from '../kinds/kind-views';
import { groupParamsBySection } from './param-sections';

/** The cards of Device detail, for both its screen and its pane. */
export function DeviceDetail({ node, device }: { node: Node; device: Device }) {
  const { heroParam, controlParams, valueParams } = groupParamsBySection(device);
  const view = findKindView(device);
  const usageToday = useUsageToday(device, findRoleParam(device, 'counter'));
  const canManage = isNodeActionAllowed(node, 'manage');
  const hasSchedulesRow = canHaveSchedules(node);

  return (
    <>
      {!isNodeActionAllowed(node, 'control') && (
        <Notice icon="eye-outline" message={t('devices.detail.viewOnly')} />
      )}
      {view ? (
        <view.Hero device={device} param={view.param} />
      ) : (
        <DefaultHero device={device} param={heroParam} />
      )}
      <DeviceTimers node={node} device={device} />
      {controlParams.length > 0 && (
        <Card style={styles.controls}>
          {controlParams.map((param) => (
            <ConnectedParamControl key={param.name} device={device} param={param} />
          ))}
        </Card>
      )}
      <ValueGrid
        device={device}
        params={valueParams}
        attributes={device.attributes}
        totals={usageToday === null ? [] : [{ name: t('activity.today'), value: usageToday }]}
      />
      {view?.hasRecentActivity && <RecentActivityCard device={device} />}
      <HistoryCard device={device} />
      {view?.Footer && <view.Footer device={device} param={view.param} />}
      {(hasSchedulesRow || canManage) && (
        <ListCard dividerInset="icon">
          {hasSchedulesRow && <SchedulesRow nodeId={node.id} />}
          {canManage && <NameRow node={node} device={device} />}
          {canManage && node.devices.length === 1 && <RoomRow node={node} />}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.lg } });
