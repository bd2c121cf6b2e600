import { router } from 'expo-router';
import { navigateBack } from '../../ui';

export const SCANNER_HREF = '/add-device';

export function closeFlow(): void {
  router.dismissTo('/');
}

/** Returns to the scanner or to the manual screen, whichever chose the device. */
export function returnToDeviceChoice(): void {
  navigateBack(SCANNER_HREF);
}

export function returnToScanner(): void {
  router.dismissTo(SCANNER_HREF);
}
