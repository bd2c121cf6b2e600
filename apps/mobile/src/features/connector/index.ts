export { ConnectorScreen, ConnectorSection } from './connector-screen';
export { NewConnectorScreen } from './new-connector-screen';
