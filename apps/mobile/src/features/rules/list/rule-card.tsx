import type { Rule, RuleTrigger } from '@sdc/contracts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { selectDevice, useIsServerReachable, useNodeStore, useServices } from '../../../services';
import {
  Button,
  Card,
  createThemedStyles,
  DeviceDisc,
  getErrorMessage,
  IconDisc,
  sizes,
  spacing,
  Switch,
  Text,
  Touchable,
  useSnackbar,
  useTheme,
  type IconName,
  type PaletteName,
} from '../../../ui';
import { getRuleHref } from '../../device-links';
import { getRuleStatus, needsAttention } from '../log/run-text';
import { useRuleCache } from '../rule-queries';
import { describeRule } from '../sentence/part-phrases';
import { useRuleText } from '../sentence/rule-context';
import { StatusLine } from '../status-line';

const APPEARANCE_BY_TRIGGER: Record<RuleTrigger['type'], [IconName, PaletteName]> = {
  param: ['gauge', 'blue'],
  presence: ['wifi', 'violet'],
  alert: ['alert', 'coral'],
  time: ['clock-outline', 'teal'],
  sun: ['weather-sunset-down', 'amber'],
};

function RuleDisc({ rule: { triggers, isEnabled } }: { rule: Rule }) {
  const { palettes } = useTheme();
  const [trigger] = triggers;
  const device = useNodeStore((state) =>
    trigger?.type === 'param' ? selectDevice(state, trigger) : undefined,
  );
  if (device) return <DeviceDisc device={device} isTinted={isEnabled} />;
  const [icon, palette] = APPEARANCE_BY_TRIGGER[trigger?.type ?? 'param'];
  return (
    <IconDisc icon={icon} backgroundColor={isEnabled ? palettes[palette].fillColor : undefined} />
  );
}

/** Shows only the stored state, with a spinner until the server answers. */
function RuleSwitch({ rule }: { rule: Rule }) {
  const { ruleService } = useServices();
  const { applyEvent } = useRuleCache();
  const showSnackbar = useSnackbar();
  const isServerReachable = useIsServerReachable();
  const { mutate, isPending } = useMutation({
    mutationFn: (isEnabled: boolean) => ruleService.updateRule(rule.id, { isEnabled }),
    onSuccess: (savedRule) => applyEvent({ type: 'rule.updated', rule: savedRule }),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  return (
    <Switch
      label={rule.name}
      value={rule.isEnabled}
      disabled={!isServerReachable}
      isBusy={isPending}
      onValueChange={(isEnabled) => {
        if (!isPending) mutate(isEnabled);
      }}
    />
  );
}

export function RuleCard({ rule }: { rule: Rule }) {
  const styles = useStyles();
  const { id, name } = rule;
  const sentence = useRuleText((context) => describeRule(rule, context));
  return (
    <Card
      role="group"
      aria-label={name}
      style={[styles.card, needsAttention(rule) && styles.faulty]}
    >
      <Touchable
        aria-label={t('rules.editLabel', { name })}
        accessibilityHint={sentence}
        onPress={() => router.push(getRuleHref(id))}
        style={styles.body}
      >
        <RuleDisc rule={rule} />
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text variant="titleMedium">{name}</Text>
          </View>
          <Text variant="bodyMedium" color="onSurfaceVariant" numberOfLines={4}>
            {sentence}
          </Text>
        </View>
      </Touchable>
      <View style={styles.switch}>
        <RuleSwitch rule={rule} />
      </View>
      <View style={[styles.footer, !rule.lastRun && styles.plainFooter]}>
        <StatusLine {...getRuleStatus(rule)} />
        {rule.lastRun && (
          <Button
            variant="text"
            size="small"
            label={t('rules.seeLog')}
            aria-label={t('rules.seeLogLabel', { name })}
            onPress={() => router.push(getRuleHref(id, 'runs'))}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, borderWidth: 2, borderColor: colors.surface },
  faulty: { borderColor: colors.error },
  body: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: 0,
    outlineOffset: -4,
  },
  texts: { flex: 1 },
  title: {
    minHeight: sizes.iconDisc,
    justifyContent: 'center',
    marginRight: sizes.touchTarget + spacing.md,
  },
  switch: { position: 'absolute', top: spacing.sm, right: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: sizes.iconDisc + 2 * spacing.md,
    paddingVertical: spacing.xs,
  },
  plainFooter: { paddingVertical: spacing.md, paddingRight: spacing.md },
}));
