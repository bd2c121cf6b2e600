import { useDeviceAppearance } from '../theme';
import { IconDisc } from './icon-disc';

interface DeviceDiscProps {
  /** Undefined for a node that has not reported its devices. */
  deviceType: string | undefined;
  isTinted?: boolean;
}

export function DeviceDisc({ deviceType = '', isTinted = true }: DeviceDiscProps) {
  const { icon, fillColor } = useDeviceAppearance(deviceType);
  return <IconDisc icon={icon} backgroundColor={isTinted ? fillColor : undefined} />;
}
