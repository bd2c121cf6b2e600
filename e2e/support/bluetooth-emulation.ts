const SERVICE_UUID = '021a9004-0382-4aea-bff4-6b3f1c5adfb4';
const USER_DESCRIPTION_UUID = '00002901-0000-1000-8000-00805f9b34fb';
const FIRST_CHARACTERISTIC_NUMBER = 0xff4f;
const SUCCESS_CODE = 0;

async function listEndpoints(board) {
  const connection = await board.openRadioConnection();
  await connection.close();
  return connection.listEndpoints();
}

/** Adds one characteristic per endpoint; returns the endpoint of each characteristic and descriptor. */
async function addProvisioningService(session, address, endpoints) {
  const endpointById = new Map();
  const { serviceId } = await session.send('BluetoothEmulation.addService', {
    address,
    serviceUuid: SERVICE_UUID,
  });
  for (const [index, endpoint] of endpoints.entries()) {
    const hexNumber = (FIRST_CHARACTERISTIC_NUMBER + index).toString(16);
    const { characteristicId } = await session.send('BluetoothEmulation.addCharacteristic', {
      serviceId,
      characteristicUuid: SERVICE_UUID.slice(0, 4) + hexNumber + SERVICE_UUID.slice(8),
      properties: { read: true, write: true },
    });
    const { descriptorId } = await session.send('BluetoothEmulation.addDescriptor', {
      characteristicId,
      descriptorUuid: USER_DESCRIPTION_UUID,
    });
    endpointById.set(characteristicId, endpoint).set(descriptorId, endpoint);
  }
  return endpointById;
}

function forwardGattOperations(session, board, address, endpointById) {
  let connection;
  let lastResponse;

  session.on('BluetoothEmulation.gattOperationReceived', async (operation) => {
    if (operation.address !== address) return;
    if (operation.type === 'connection') connection = await board.openRadioConnection();
    await session.send('BluetoothEmulation.simulateGATTOperationResponse', {
      ...operation,
      code: SUCCESS_CODE,
    });
  });

  session.on('BluetoothEmulation.descriptorOperationReceived', async ({ descriptorId, type }) => {
    if (!endpointById.has(descriptorId)) return;
    await session.send('BluetoothEmulation.simulateDescriptorOperationResponse', {
      descriptorId,
      type,
      code: SUCCESS_CODE,
      data: Buffer.from(endpointById.get(descriptorId)).toString('base64'),
    });
  });

  session.on('BluetoothEmulation.characteristicOperationReceived', async (operation) => {
    const { characteristicId, type, data } = operation;
    const endpoint = endpointById.get(characteristicId);
    if (endpoint === undefined) return;
    if (type === 'write') {
      lastResponse = await connection.sendRequest(endpoint, Buffer.from(data, 'base64'));
    }
    await session.send('BluetoothEmulation.simulateCharacteristicOperationResponse', {
      characteristicId,
      type,
      code: SUCCESS_CODE,
      data: type === 'read' ? Buffer.from(lastResponse).toString('base64') : undefined,
    });
  });
}

/** Picks the first device that each of the browser's choosers lists. */
async function answerDeviceChoosers(page) {
  const session = await page.context().newCDPSession(page);
  const answeredIds = new Set();
  session.on('DeviceAccess.deviceRequestPrompted', async ({ id, devices }) => {
    if (devices.length === 0 || answeredIds.has(id)) return;
    answeredIds.add(id);
    await session.send('DeviceAccess.selectPrompt', { id, deviceId: devices[0].id });
  });
  await session.send('DeviceAccess.enable');
}

/** Presents simulated boards to `page` as peripherals of Chromium's emulated Bluetooth adapter. */
export async function emulateBluetoothBoards(page, boards) {
  // Only a browser-level session has the BluetoothEmulation domain.
  const session = await page.context().browser().newBrowserCDPSession();
  await session.send('BluetoothEmulation.enable', { state: 'powered-on', leSupported: true });
  for (const board of boards) {
    const address = board.flash.macAddress.match(/../g).join(':');
    await session.send('BluetoothEmulation.simulatePreconnectedPeripheral', {
      address,
      name: board.name,
      manufacturerData: [],
      knownServiceUuids: [SERVICE_UUID],
    });
    const endpointById = await addProvisioningService(session, address, await listEndpoints(board));
    forwardGattOperations(session, board, address, endpointById);
  }
  await answerDeviceChoosers(page);
}
