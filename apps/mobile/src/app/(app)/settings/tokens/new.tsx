export { NewTokenScreen as default } from '../../../../features/api-tokens';
