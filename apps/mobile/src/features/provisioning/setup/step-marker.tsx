import { View } from 'react-native';
import { createThemedStyles, Icon, radii, Spinner } from '../../../ui';

export const MARKER_SIZE = 28;

export type StepStatus = 'pending' | 'active' | 'done' | 'failed';

export function StepMarker({ status }: { status: StepStatus }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'active' && <Spinner isDecorative />}
      {status === 'done' && <Icon name="check-bold" size={16} color="surface" />}
      {status === 'failed' && <Icon name="exclamation-thick" size={16} color="onError" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  pending: { borderWidth: 2, borderColor: colors.outlineVariant },
  active: { backgroundColor: colors.primaryContainer },
  done: { backgroundColor: colors.success },
  failed: { backgroundColor: colors.error },
}));
