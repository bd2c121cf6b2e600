import { StyleSheet, View } from 'react-native';
import { spacing, Text, useAnnouncement } from '../../ui';

interface StepHeadingProps {
  title: string;
  message: string;
  align?: 'center';
}

/** Announces itself, because steps replace each other without a navigation. */
export function StepHeading({ title, message, align }: StepHeadingProps) {
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text headingLevel={2} variant="headlineMedium" align={align} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingVertical: spacing.sm } });
