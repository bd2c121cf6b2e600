import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { opacities, sizes, spacing } from '../theme';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown after the title, or under it if both do not fit on one line. */
  value?: string;
  /** A `Tag` in the position of `value`. */
  tag?: ReactNode;
  icon?: IconName;
  /** Replaces `icon` with an `Avatar` or an `IconDisc`. */
  leading?: ReactNode;
  /** Colours the icon and title of a row that is an action. */
  tone?: 'primary' | 'error';
}

export function RowContent({ title, subtitle, value, tag, icon, leading, tone }: RowContentProps) {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} color={tone} />)}
      <View style={rowStyles.texts}>
        <View style={rowStyles.titleLine}>
          <Text weight={tone ? 'semibold' : 'medium'} color={tone} style={rowStyles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="onSurfaceVariant" style={rowStyles.text}>
              {value}
            </Text>
          )}
          {tag}
        </View>
        {subtitle !== undefined && (
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    outlineOffset: -4,
  },
  disabledRow: { opacity: opacities.disabled },
  texts: { flex: 1, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
