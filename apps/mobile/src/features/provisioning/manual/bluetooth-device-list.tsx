import { useState } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { useAddDeviceFlow } from '../flow-context';
import { DeviceSearch } from './device-search';

export function BluetoothDeviceList() {
  const { selectTarget } = useAddDeviceFlow();
  const [deviceNames, setDeviceNames] = useState<string[]>([]);

  // The device reports whether it needs a code, so the code is asked for after connecting.
  function selectDevice(name: string) {
    selectTarget({ name, transport: 'ble', pop: null });
  }

  function handleResult(foundNames: string[], isUserChoice: boolean) {
    if (isUserChoice) foundNames.forEach(selectDevice);
    else setDeviceNames(foundNames);
  }

  return (
    <DeviceSearch onResult={handleResult}>
      <ListCard dividerInset="icon">
        {deviceNames.map((name) => (
          <ListRow key={name} icon="chip" title={name} onPress={() => selectDevice(name)} />
        ))}
      </ListCard>
    </DeviceSearch>
  );
}
