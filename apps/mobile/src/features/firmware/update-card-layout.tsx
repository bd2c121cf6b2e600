import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Card, IconDisc, spacing, Text, useTheme, type IconName } from '../../ui';

interface UpdateCardLayoutProps {
  icon: IconName;
  tone?: 'primary' | 'success' | 'error';
  /** For a card that asks for a decision. */
  isOutlined?: boolean;
  title: string;
  subtitle: string | null;
  trailing?: ReactNode;
}

export function UpdateCardLayout(props: PropsWithChildren<UpdateCardLayoutProps>) {
  const { icon, tone, isOutlined, title, subtitle, trailing, children } = props;
  const { colors } = useTheme();
  const color = tone && colors[tone];
  return (
    <Card
      role="group"
      aria-label={t('firmware.update.title')}
      style={isOutlined && [styles.outline, { borderColor: color }]}
    >
      <View style={styles.header}>
        <IconDisc
          icon={icon}
          iconColor={color}
          backgroundColor={tone && colors[`${tone}Container`]}
        />
        <View aria-live="polite" style={styles.titles}>
          <Text headingLevel={2} variant="titleMedium">
            {title}
          </Text>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
