import type { ServerCheck } from '@sdc/contracts';
import { View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  IconDisc,
  radii,
  spacing,
  Text,
  useTheme,
  useWindowLayout,
} from '../../../ui';

const APPEARANCE_BY_STATUS = {
  ready: { icon: 'check-bold', container: 'successContainer', content: 'success' },
  warning: { icon: 'alert', container: 'surfaceVariant', content: 'onSurfaceVariant' },
  blocking: { icon: 'exclamation-thick', container: 'errorContainer', content: 'error' },
} as const;

export function CheckRow({ check }: { check: ServerCheck }) {
  const { id, status, result, cause, nextStep, settings } = check;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isExpanded } = useWindowLayout();
  const { icon, container, content } = APPEARANCE_BY_STATUS[status];
  const title = t(`admin.server.checks.${id}`);
  const columnStyle = [styles.texts, isExpanded && styles.column];
  return (
    <View role="group" aria-label={title} style={[styles.check, isExpanded && styles.columns]}>
      <View style={[styles.heading, isExpanded && styles.headingColumn]}>
        <IconDisc icon={icon} backgroundColor={colors[container]} iconColor={colors[content]} />
        <View style={styles.column}>
          <Text variant="titleMedium">{title}</Text>
          <Text variant="labelMedium" color={content}>
            {t(`admin.server.statuses.${status}`)}
          </Text>
        </View>
      </View>
      <View style={columnStyle}>
        <Text selectable variant="labelLarge">
          {result}
        </Text>
        <Text selectable variant="bodyMedium" color="onSurfaceVariant">
          {cause}
        </Text>
      </View>
      {(nextStep !== undefined || isExpanded) && (
        <View style={columnStyle}>
          <Text selectable variant="bodyMedium" color={nextStep ? 'onSurface' : 'onSurfaceVariant'}>
            {nextStep ?? t('admin.server.nothingToDo')}
          </Text>
          {settings && (
            <Text selectable variant="bodyMedium" weight="medium" style={styles.settings}>
              {settings.join('\n')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  check: { gap: spacing.md, padding: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  column: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingColumn: { width: 200 },
  texts: { gap: spacing.xs },
  settings: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
