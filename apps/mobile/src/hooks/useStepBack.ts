import { usePreventRemove } from 'expo-router';
import { Platform } from 'react-native';

import { useBackButton } from './useBackButton';

/**
 * For a screen with steps: while `active`, Android's Back, iOS's swipe and a browser's Back call `onBack` instead
 * of leaving the route. The app's own navigation still leaves it. A sheet needs no call: it closes by itself.
 */
export function useStepBack(active: boolean, onBack: () => void): void {
  useBackButton(active, onBack);
  // A swipe arrives as POP, and `router.back()` as GO_BACK.
  usePreventRemove(active && Platform.OS === 'ios', ({ data, repeat }) =>
    data.action.type === 'POP' ? onBack() : repeat(),
  );
}
