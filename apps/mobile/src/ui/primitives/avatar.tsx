import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../theme';
import { Text } from './text';

/** The initial of `email`, on a colour that is stable for that address. */
export function Avatar({ email }: { email: string }) {
  const palettes = Object.values(useTheme().palettes);
  const checksum = Array.from(email).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = palettes[checksum % palettes.length]?.containerColor;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="titleMedium" allowFontScaling={false}>
        {email.charAt(0).toUpperCase()}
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
