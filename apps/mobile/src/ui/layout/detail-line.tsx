import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { spacing } from '../theme';

/** One fact on a card, such as an access level or an end time. */
export function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} />
      <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
