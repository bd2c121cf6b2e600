import type { ApiClient, EndpointName, Endpoints, FirmwareImage } from '@sdc/contracts';

type AdminEndpointName = {
  [Name in EndpointName]: Endpoints[Name] extends { isAdminOnly: true } ? Name : never;
}[EndpointName];

export type AdminApi = Pick<ApiClient, AdminEndpointName | 'getAccount'>;

/** The admin area keeps no state of its own, so its queries call the API directly. */
export interface AdminService {
  /** Throws if nobody is signed in. */
  getApi: () => AdminApi;
  /** Rejects with `ApiError`. `sentRatio` goes from 0 to 1. */
  uploadFirmwareImage: (
    bytes: Uint8Array<ArrayBuffer>,
    onProgress: (sentRatio: number) => void,
  ) => Promise<FirmwareImage>;
  /** Throws if no server is selected. */
  getFirstRunApi: () => Pick<ApiClient, 'getFirstRun' | 'completeFirstRun'>;
}
