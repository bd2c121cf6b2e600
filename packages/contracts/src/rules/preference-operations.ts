import type { DeviceReference, PreferenceOperation, Preferences } from '../api/preferences';

export const DEFAULT_PREFERENCES: Preferences = {
  version: 0,
  temperatureUnit: '°C',
  favorites: [],
  hiddenDevices: [],
  deviceOrder: [],
  roomOrder: [],
};

export function getDeviceKey({ nodeId, deviceName }: DeviceReference): string {
  return JSON.stringify([nodeId, deviceName]);
}

function createListEditor<Item>(getKey: (item: Item) => string) {
  function removeItems(list: Item[], items: Item[]): Item[] {
    const keys = new Set(items.map(getKey));
    return list.filter((item) => !keys.has(getKey(item)));
  }

  /** An item that is already listed keeps its position. */
  function addItems(list: Item[], items: Item[]): Item[] {
    return [...new Map([...list, ...items].map((item) => [getKey(item), item])).values()];
  }

  /** Restores no item that another client has removed, and has no effect without `before`. */
  function moveItems(list: Item[], items: Item[], before: Item): Item[] {
    const result = removeItems(list, items);
    const index = result.map(getKey).indexOf(getKey(before));
    if (index < 0) return list;
    result.splice(index, 0, ...removeItems(list, result));
    return result;
  }

  return { addItems, removeItems, moveItems };
}

const deviceEditor = createListEditor(getDeviceKey);
const roomEditor = createListEditor((room: string) => room);

function getChanges(
  preferences: Preferences,
  operation: PreferenceOperation,
): Partial<Preferences> {
  const { roomOrder } = preferences;
  switch (operation.type) {
    case 'setTemperatureUnit':
      return { temperatureUnit: operation.temperatureUnit };
    case 'addDevices':
      return {
        [operation.list]: deviceEditor.addItems(preferences[operation.list], operation.devices),
      };
    case 'removeDevices':
      return {
        [operation.list]: deviceEditor.removeItems(preferences[operation.list], operation.devices),
      };
    case 'moveDevices': {
      const { list, devices, before } = operation;
      return { [list]: deviceEditor.moveItems(preferences[list], devices, before) };
    }
    case 'addRooms':
      return { roomOrder: roomEditor.addItems(roomOrder, operation.rooms) };
    case 'removeRooms':
      return { roomOrder: roomEditor.removeItems(roomOrder, operation.rooms) };
    case 'moveRooms': {
      const { rooms, before } = operation;
      return { roomOrder: roomEditor.moveItems(roomOrder, rooms, before) };
    }
  }
}

/** Each operation is idempotent, and changes only the items that it names. */
export function applyPreferenceOperations(
  preferences: Preferences,
  operations: readonly PreferenceOperation[],
): Preferences {
  return operations.reduce(
    (result, operation) => ({ ...result, ...getChanges(result, operation) }),
    preferences,
  );
}
