export { ConnectorScreen as default } from '../../../../features/connector';
