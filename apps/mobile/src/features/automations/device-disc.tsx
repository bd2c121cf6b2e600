import { IconDisc, useDeviceAppearance } from '../../ui';

export function DeviceDisc({ deviceType }: { deviceType: string }) {
  const { icon, fillColor } = useDeviceAppearance(deviceType);
  return <IconDisc icon={icon} backgroundColor={fillColor} />;
}
