import type { Device, Node, TimedWrite } from '@sdc/contracts';
import { useMutation } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { isNodeActionAllowed, useIsServerReachable, useServices } from '../../services';
import {
  Button,
  formatDateTime,
  formatTime,
  getErrorMessage,
  ListCard,
  ListRow,
  spacing,
  useSnackbar,
  useTimeUntil,
} from '../../ui';
import { canWriteUnlock, findVisibleRoleParam } from '../controls';
import { DurationDialog } from './dialogs/duration-dialog';
import { useRuleCache, useTimedWritesQuery } from './rule-queries';
import {
  describeValue,
  getDeviceParamName,
  getTarget,
  getTargetName,
  type DeviceParam,
} from './sentence/device-params';
import { describePart } from './sentence/part-phrases';
import { useRuleText, type RuleContext } from './sentence/rule-context';
import { DEFAULT_TIMEOUT_SECONDS } from './sentence/write-actions';

const MIN_TEXT_WIDTH = 260;

/** Also reloads the timers after a failure, which may be only a lost response. */
function useTimerCommand<Input>(nodeId: string, runCommand: (input: Input) => Promise<unknown>) {
  const { applyEvent } = useRuleCache();
  return useMutation({
    mutationFn: (input: Input) => runCommand(input),
    onSettled: () => void applyEvent({ type: 'timedWrites.changed', nodeId }),
  });
}

function describeTimer(timer: TimedWrite, context: RuleContext): string {
  if (timer.isReverting) return t('rules.timer.reverting');
  return t('rules.timer.running', {
    name: getTargetName(timer, context),
    value: describeValue(timer, timer.revert.value, context),
    time: (isToday(timer.dueAt) ? formatTime : formatDateTime)(timer.dueAt),
  });
}

function explainTimer(timer: TimedWrite, time: string, context: RuleContext): string {
  if (timer.isReverting) return t('rules.timer.revertingDetail');
  const { stopCondition } = timer.revert;
  const condition = stopCondition && describePart({ type: 'param', ...stopCondition }, context);
  return [
    condition
      ? t('rules.timer.endsAtLatest', { condition, time })
      : t('rules.timer.endsIn', { time }),
    t(`rules.timer.${timer.hasNodeTimer ? 'hasNodeTimer' : 'needsServer'}`),
    timer.rule && t('rules.timer.byRule', { name: timer.rule.name }),
  ]
    .filter(Boolean)
    .join(' ');
}

function RunningTimerRow({ timer, canEnd }: { timer: TimedWrite; canEnd: boolean }) {
  const { ruleService } = useServices();
  const showSnackbar = useSnackbar();
  const timeUntil = useTimeUntil(timer.dueAt);
  const title = useRuleText((context) => describeTimer(timer, context));
  const subtitle = useRuleText((context) => explainTimer(timer, timeUntil, context));
  const { mutate, isPending } = useTimerCommand(timer.nodeId, ruleService.endTimedWrite);
  const endButton = (
    <Button
      variant="tonal"
      size="small"
      label={t(`rules.timer.${timer.revert.value === false ? 'turnOff' : 'end'}`)}
      isLoading={isPending}
      onPress={() => mutate(timer.id, { onError: (error) => showSnackbar(getErrorMessage(error)) })}
    />
  );
  return (
    <View style={styles.runningTimer}>
      <ListRow
        icon="timer-sand"
        title={title}
        subtitle={subtitle}
        minBodyWidth={MIN_TEXT_WIDTH}
        action={canEnd && !timer.isReverting ? endButton : undefined}
      />
    </View>
  );
}

function StartTimerRow({ power, disabled }: { power: DeviceParam; disabled: boolean }) {
  const { ruleService } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const target = getTarget(power);
  const { mutateAsync } = useTimerCommand(target.nodeId, async (timeoutSeconds: number) => {
    const revert = { value: false, timeoutSeconds };
    await ruleService.createTimedWrite({ ...target, value: true, revert });
    setIsOpen(false);
  });
  return (
    <>
      <ListRow
        icon="timer-outline"
        title={t('rules.timer.action')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DurationDialog
          title={t('rules.timer.title', { name: getDeviceParamName(power) })}
          value={DEFAULT_TIMEOUT_SECONDS}
          confirmLabel={t('rules.timer.start')}
          onSubmit={mutateAsync}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The pending reverts of a device, and the row that turns it on for a while. */
export function DeviceTimers({ node, device }: { node: Node; device: Device }) {
  const isServerReachable = useIsServerReachable();
  const { data: nodeTimers = [] } = useTimedWritesQuery(node.id);
  const timers = nodeTimers.filter(({ deviceName }) => deviceName === device.name);
  const canControl = isNodeActionAllowed(node, 'control');
  const param = findVisibleRoleParam(device, 'power');
  // A second timer would not extend the first, whose revert still applies.
  const canStart =
    canControl &&
    param?.properties.includes('write') === true &&
    !canWriteUnlock(device, param, true) &&
    !timers.some((timer) => timer.param === param.name);
  if (!canStart && timers.length === 0) return null;

  return (
    <ListCard dividerInset="icon">
      {timers.map((timer) => (
        <RunningTimerRow key={timer.id} timer={timer} canEnd={canControl && isServerReachable} />
      ))}
      {canStart && (
        <StartTimerRow power={{ device, param }} disabled={!node.online || !isServerReachable} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  runningTimer: { paddingRight: spacing.md, paddingVertical: spacing.xs },
});
