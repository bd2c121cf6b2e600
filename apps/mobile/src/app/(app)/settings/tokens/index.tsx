export { TokensScreen as default } from '../../../../features/api-tokens';
