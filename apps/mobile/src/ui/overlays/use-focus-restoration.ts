import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On unmount, returns a browser's focus to the element that had it before the first render.
 * react-native-web's Modal records that element too late if it contains an `autoFocus` field.
 */
export function useFocusRestoration(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(
    () => () => {
      if (opener !== null && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
