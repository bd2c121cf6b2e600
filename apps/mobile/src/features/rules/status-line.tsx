import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text, type ColorName, type IconName } from '../../ui';

export interface Status {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function StatusLine({ icon, color, text }: Status) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="labelMedium" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
