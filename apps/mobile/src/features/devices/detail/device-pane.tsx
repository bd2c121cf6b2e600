import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../i18n';
import { useDevice, useNode, type DeviceAddress } from '../../../services';
import {
  createThemedStyles,
  FormScrollView,
  IconButton,
  ScreenHeader,
  sizes,
  spacing,
} from '../../../ui';
import { NodePlaceholder } from '../../loading-states';
import { DetailActions } from './detail-actions';
import { DeviceDetail } from './device-detail';

/** The pane follows every tile in the tab order, so it takes the keyboard focus when it opens. */
const FOCUS_PROPS = { tabIndex: -1, ref: (pane: View | null) => pane?.focus() } as const;

/** Device detail beside the grid. */
export function DevicePane({ address, onClose }: { address: DeviceAddress; onClose: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const node = useNode(address.nodeId);
  const device = useDevice(address);
  const title = device?.displayName ?? t('devices.detail.title');

  return (
    <View
      role="complementary"
      aria-label={title}
      {...(Platform.OS === 'web' && FOCUS_PROPS)}
      style={[styles.pane, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <ScreenHeader
          variant="pane"
          title={title}
          subtitle={device?.room ?? undefined}
          actions={
            <DetailActions address={address}>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </DetailActions>
          }
        />
      </View>
      <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {node && device ? (
          <DeviceDetail node={node} device={device} />
        ) : (
          <NodePlaceholder onClose={onClose} />
        )}
      </FormScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    width: sizes.detailPaneWidth,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  header: { paddingHorizontal: spacing.lg },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
}));
