export { NewTokenScreen } from './new-token-screen';
export { TokensScreen } from './tokens-screen';
