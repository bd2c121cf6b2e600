import type { Device, Node, NodeAction } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../i18n';
import { isNodeActionAllowed } from '../../services';
import { Button, CheckboxRow, DeviceDisc, ListDialog, matchesSearchQuery } from '../../ui';
import { getDeviceKey, hasSettings, type DeviceAction } from './device-actions';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 8;

export interface DevicePickerProps {
  /** The access to a node that choosing and editing its devices requires. */
  nodeAction: NodeAction;
  value: DeviceAction[];
  onChange: (deviceActions: DeviceAction[]) => void;
  /** Returns the action with which a newly chosen device starts. */
  createAction: (device: Device) => DeviceAction;
}

/** Lists the devices that can be chosen first. */
function listChoices(nodes: Node[], nodeAction: NodeAction) {
  return nodes
    .flatMap((node) => {
      const isAllowed = isNodeActionAllowed(node, nodeAction);
      return node.devices.filter(hasSettings).map((device) => ({
        device,
        isAllowed,
        key: getDeviceKey({ nodeId: node.id, deviceName: device.name }),
        details: [
          node.name !== device.displayName && node.name,
          device.room,
          !node.online && t('common.offline'),
        ]
          .filter(Boolean)
          .join(' · '),
      }));
    })
    .sort((first, second) => Number(second.isAllowed) - Number(first.isAllowed));
}

export function DevicePickerDialog({
  nodes,
  nodeAction,
  value,
  onChange,
  createAction,
  onClose,
}: DevicePickerProps & { nodes: Node[]; onClose: () => void }) {
  const [query, setQuery] = useState('');
  const choices = listChoices(nodes, nodeAction);
  const matches = choices.filter(({ device, details }) =>
    matchesSearchQuery(`${device.displayName} ${details}`, query),
  );
  const selectableMatches = matches.filter(({ isAllowed }) => isAllowed);
  const selectedKeys = new Set(value.map(getDeviceKey));
  const selectedCount = selectableMatches.filter(({ key }) => selectedKeys.has(key)).length;

  function changeSelection(changedChoices: typeof choices, isSelected: boolean) {
    const changedKeys = new Set(changedChoices.map(({ key }) => key));
    const newChoices = changedChoices.filter(({ key }) => !selectedKeys.has(key));
    onChange(
      isSelected
        ? [...value, ...newChoices.map(({ device }) => createAction(device))]
        : value.filter((deviceAction) => !changedKeys.has(getDeviceKey(deviceAction))),
    );
  }

  return (
    <ListDialog
      title={t('automations.actions.chooseDevices')}
      role="group"
      searchLabel={choices.length > MAX_ROW_COUNT_WITHOUT_SEARCH ? t('devices.search') : null}
      query={query}
      onChangeQuery={setQuery}
      items={matches}
      getKey={({ key }) => key}
      renderRow={(choice) => (
        <CheckboxRow
          leading={<DeviceDisc device={choice.device} />}
          title={choice.device.displayName}
          subtitle={
            choice.isAllowed ? choice.details || undefined : t('automations.failures.forbidden')
          }
          value={selectedKeys.has(choice.key)}
          disabled={!choice.isAllowed}
          onValueChange={(isSelected) => changeSelection([choice], isSelected)}
        />
      )}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      {selectableMatches.length > 1 && (
        <CheckboxRow
          title={t('automations.actions.selectAll')}
          value={selectedCount === selectableMatches.length || (selectedCount > 0 && 'mixed')}
          onValueChange={(isSelected) => changeSelection(selectableMatches, isSelected)}
        />
      )}
    </ListDialog>
  );
}
