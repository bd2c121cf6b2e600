export { CreatedTokenScreen } from './created-token-screen';
export { NewTokenScreen } from './new-token-screen';
export { NodeScopeField } from './node-scope-field';
export { NodeStep } from './node-step';
export { TokenCard } from './token-card';
export { useTokenCreation, useTokensQuery } from './token-queries';
export { TokensPlaceholder, TokensScreen } from './tokens-screen';
