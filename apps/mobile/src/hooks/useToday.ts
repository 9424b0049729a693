import type { Day } from '@journal/core';

import { useClockStore } from '@/stores/clockStore';

export function useToday(): Day {
  return useClockStore((state) => state.today);
}
