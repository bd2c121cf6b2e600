export { createWebBluetoothConnector as createDeviceConnector } from './web-bluetooth/web-bluetooth-connector';
