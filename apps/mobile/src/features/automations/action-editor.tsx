import type { Node } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { Button } from '../../ui';
import { DeviceActionCard } from './device-action-card';
import { getDeviceKey } from './device-actions';
import { DevicePickerDialog, type DevicePickerProps } from './device-picker-dialog';

interface ActionEditorProps extends DevicePickerProps {
  /** Returns the nodes whose devices the picker offers, as they are when it opens. */
  listNodes: () => Node[];
}

export function ActionEditor({ listNodes, ...pickerProps }: ActionEditorProps) {
  const { entryKey, value, onChange } = pickerProps;
  const [pickerNodes, setPickerNodes] = useState<Node[] | null>(null);

  return (
    <>
      {value.map((action) => (
        <DeviceActionCard
          key={getDeviceKey(action)}
          kind={entryKey.kind}
          action={action}
          onSettingsChange={(settings) =>
            onChange(value.map((item) => (item === action ? { ...item, settings } : item)))
          }
          onRemove={() => onChange(value.filter((item) => item !== action))}
        />
      ))}
      <Button
        variant="tonal"
        icon="plus"
        label={t('automations.actions.chooseDevices')}
        onPress={() => setPickerNodes(listNodes())}
      />
      {pickerNodes && (
        <DevicePickerDialog
          {...pickerProps}
          nodes={pickerNodes}
          onClose={() => setPickerNodes(null)}
        />
      )}
    </>
  );
}
