import { evaluateComparison, getLockValue, getTargetKey, type Rule } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../i18n';
import { formatDuration, ListRow } from '../../ui';
import { getRuleHref } from '../device-links';
import { useRulesQuery } from './rule-queries';
import { getTarget, type DeviceParam } from './sentence/device-params';

/** Finds a rule that notifies while `lock` is unlocked, and prefers an enabled one. */
function findAlert(rules: Rule[], lock: DeviceParam) {
  const targetKey = getTargetKey(getTarget(lock));
  const unlockedValue = getLockValue(lock.device, lock.param, 'unlocked');
  const alerts = rules
    .filter(({ actions }) => actions.some(({ type }) => type === 'notify'))
    .flatMap(({ id, isEnabled, triggers }) =>
      triggers
        .filter((trigger) => trigger.type === 'param')
        .filter((trigger) => getTargetKey(trigger) === targetKey)
        .filter((trigger) => evaluateComparison(trigger, unlockedValue))
        .map(({ durationSeconds }) => ({ id, isEnabled, durationSeconds })),
    );
  return alerts.find(({ isEnabled }) => isEnabled) ?? alerts[0];
}

function describeAlert(alert: ReturnType<typeof findAlert>): string {
  if (!alert?.isEnabled) return t('controls.off');
  return alert.durationSeconds ? formatDuration(alert.durationSeconds) : t('controls.on');
}

/** Opens the user's alert for a lock, or the template that creates one. */
export function UnlockedAlertRow(lock: DeviceParam) {
  const { data: rules } = useRulesQuery();
  const alert = findAlert(rules ?? [], lock);
  const params = { template: 'leftOpen', ...getTarget(lock) };
  return (
    <ListRow
      icon="bell-outline"
      title={t('rules.templates.leftOpen.lockRow')}
      value={rules && describeAlert(alert)}
      onPress={() =>
        router.navigate(alert ? getRuleHref(alert.id) : { pathname: '/rules/new', params })
      }
    />
  );
}
