import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

const CORNERS_PATH =
  'M1 21V9a8 8 0 0 1 8-8h12M79 1h12a8 8 0 0 1 8 8v12M99 79v12a8 8 0 0 1-8 8H79M21 99H9a8 8 0 0 1-8-8V79';

/** Four corner marks around the largest square that fits. */
export function Viewfinder() {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, maxHeight: 280, alignSelf: 'stretch' } });
