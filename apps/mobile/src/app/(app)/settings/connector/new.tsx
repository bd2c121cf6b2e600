export { NewConnectorScreen as default } from '../../../../features/connector';
