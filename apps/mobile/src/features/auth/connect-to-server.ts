import {
  retryAfterLocalNetworkPrompt,
  ServerSelectionError,
  type ServerService,
} from '../../services';

export function connectToServer(serverService: ServerService, address: string): Promise<void> {
  return retryAfterLocalNetworkPrompt(
    () => serverService.selectServer(address),
    (error) => error instanceof ServerSelectionError && error.code === 'server_unreachable',
  );
}
