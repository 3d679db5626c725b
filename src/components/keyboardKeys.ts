import { Platform } from 'react-native';

/** Props that run an action for each named key in a browser. Phones use accessibility actions instead. */
export function keyboardKeys(actions: Record<string, (() => void) | undefined>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
