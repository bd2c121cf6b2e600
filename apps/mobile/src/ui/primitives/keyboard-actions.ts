import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** Returns the props that run an action per `KeyboardEvent.key` while a view has the focus. */
export function bindKeyboardActions(actionsByKey: Record<string, () => void>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      const runAction = actionsByKey[event.key];
      if (runAction === undefined || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      runAction();
    },
  };
}
