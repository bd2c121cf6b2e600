import { getTargetKey } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import { DeviceDisc, ListDialog, matchesSearchQuery, RadioRow } from '../../../ui';
import { getDeviceParamName, getTarget, type DeviceParam } from '../sentence/device-params';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 8;

interface DeviceParamDialogProps {
  title: string;
  items: DeviceParam[];
  selectedItem?: DeviceParam;
  /** Not called for `selectedItem`, which only closes the dialog. */
  onSelect: (item: DeviceParam) => void;
  onClose: () => void;
}

const getKey = (item: DeviceParam) => getTargetKey(getTarget(item));

export function DeviceParamDialog(props: DeviceParamDialogProps) {
  const { title, items, selectedItem, onSelect, onClose } = props;
  const [query, setQuery] = useState('');
  const selectedKey = selectedItem && getKey(selectedItem);

  function selectItem(item: DeviceParam) {
    setQuery('');
    if (getKey(item) === selectedKey) onClose();
    else onSelect(item);
  }

  return (
    <ListDialog
      title={title}
      role="radiogroup"
      searchLabel={items.length > MAX_ROW_COUNT_WITHOUT_SEARCH ? t('devices.search') : null}
      query={query}
      onChangeQuery={setQuery}
      items={items.filter(({ device, param }) =>
        matchesSearchQuery([device.displayName, param.label, device.room].join(' '), query),
      )}
      getKey={getKey}
      renderRow={(item) => (
        <RadioRow
          leading={<DeviceDisc device={item.device} />}
          title={getDeviceParamName(item)}
          subtitle={item.device.room ?? undefined}
          isSelected={getKey(item) === selectedKey}
          onPress={() => selectItem(item)}
        />
      )}
      onClose={onClose}
    />
  );
}
