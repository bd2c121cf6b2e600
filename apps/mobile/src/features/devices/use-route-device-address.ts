import { useRoute } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';
import type { DeviceAddress } from '../../services';
import { unescapeDeviceName } from '../device-links';

const deviceAddressSchema = z.object({
  nodeId: z.string(),
  deviceName: z.string().transform(unescapeDeviceName),
});

/** Returns the device that the route's path or query names. */
export function useRouteDeviceAddress(): DeviceAddress | undefined {
  // useLocalSearchParams decodes a second time, which changes a deviceName such as "50%25".
  const { params } = useRoute();
  return useMemo(() => deviceAddressSchema.safeParse(params).data, [params]);
}
