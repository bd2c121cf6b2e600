import type { Device, Node } from '@sdc/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useNodeStore } from '../../../services';
import {
  Button,
  ButtonRow,
  ConfirmationDialog,
  createThemedStyles,
  Dialog,
  getErrorMessage,
  IconButton,
  Notice,
  radii,
  sizes,
  spacing,
  Text,
} from '../../../ui';
import { RoomField } from '../../provisioning';
import { DeviceTilePreview } from '../tiles/device-tile';
import { IconPicker } from './icon-picker';
import { KindFields } from './kind-fields';
import { useCustomisation } from './use-customisation';
import { ValueList } from './value-list';

interface CustomiseSheetProps {
  device: Device;
  nodeRoom: Node['room'];
  onClose: () => void;
}

function CustomiseSheet({ device, nodeRoom, onClose }: CustomiseSheetProps) {
  const styles = useStyles();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { preview, editOverrides, saveError, ...customisation } = useCustomisation(
    device,
    nodeRoom,
    onClose,
  );

  return (
    <Dialog
      title={t('customise.title')}
      onClose={customisation.isEdited ? () => setIsDiscarding(true) : onClose}
      actions={
        <>
          {customisation.isChangedElsewhere && <Notice message={t('customise.changedElsewhere')} />}
          <Notice tone="error" message={saveError && getErrorMessage(saveError)} />
          <ButtonRow>
            <Button
              variant="tonal"
              label={t('customise.reset')}
              disabled={customisation.isSaving}
              onPress={customisation.resetOverrides}
            />
            <Button
              label={t('common.save')}
              isLoading={customisation.isSaving}
              onPress={customisation.saveOverrides}
            />
          </ButtonRow>
        </>
      }
    >
      <View role="group" aria-label={t('customise.preview')} style={styles.preview}>
        <View style={styles.tile}>
          <DeviceTilePreview device={preview} />
        </View>
        <View style={styles.caption}>
          <Text variant="labelLarge">{t('customise.preview')}</Text>
          <Text variant="labelMedium" color="onSurfaceVariant">
            {t('customise.previewHint')}
          </Text>
        </View>
      </View>
      <KindFields preview={preview} onEdit={editOverrides} />
      <IconPicker key={preview.kind} preview={preview} onEdit={editOverrides} />
      <ValueList preview={preview} onEdit={editOverrides} />
      <RoomField
        placeholder={nodeRoom ?? t('nodes.room.none')}
        value={preview.overrides.room ?? ''}
        onChangeText={(room) => editOverrides({ room })}
      />
      {isDiscarding && (
        <ConfirmationDialog
          isDestructive
          title={t('customise.discard.title')}
          message={t('customise.discard.message')}
          confirmLabel={t('customise.discard.confirm')}
          cancelLabel={t('customise.discard.cancel')}
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Dialog>
  );
}

/** Opens the sheet. Only the owner of the node gets the button. */
export function CustomiseButton({ device }: { device: Device }) {
  const [isOpen, setIsOpen] = useState(false);
  const node = useNodeStore((state) => state.nodesById.get(device.nodeId));
  if (node?.access.role !== 'primary') return null;
  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t('customise.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomiseSheet device={device} nodeRoom={node.room} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.nodeGroup,
  },
  tile: { flex: 5, minWidth: sizes.tileMinWidth },
  caption: { flex: 4 },
}));
