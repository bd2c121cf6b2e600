import type { Person } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../theme';
import { Text } from './text';

/** The person's initial, on a colour that is stable for their address. */
export function Avatar({ email, displayName }: Person) {
  const palettes = Object.values(useTheme().palettes);
  const checksum = Array.from(email).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = palettes[checksum % palettes.length]?.containerColor;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="titleMedium" allowFontScaling={false}>
        {Array.from(displayName ?? email)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
