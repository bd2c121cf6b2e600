import type { ApiClient, ChannelChanges, ChannelRequest } from '@sdc/contracts';

export type ChannelService = ReturnType<typeof createChannelService>;

/** Every method rejects with `ApiError`. */
export function createChannelService(getApi: () => ApiClient) {
  return {
    listChannels: async () => (await getApi().listChannels()).channels,
    createChannel: async (body: ChannelRequest) => getApi().createChannel({ body }),
    updateChannel: async (id: string, body: ChannelChanges) =>
      getApi().updateChannel({ params: { id }, body }),
    deleteChannel: async (id: string) => getApi().deleteChannel({ params: { id } }),
    testChannel: async (id: string) => getApi().testChannel({ params: { id } }),
    getPhoneResult: async () => (await getApi().getPhoneResult()).lastResult,
    testPhone: async () => getApi().testPhone(),
  };
}
