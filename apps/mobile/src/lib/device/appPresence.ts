import { AppState } from 'react-native';

import type { AppPresence } from './ports';

export const appPresence: AppPresence = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
};
