import type { Moment } from '@journal/core';
import type { WidgetPlan } from '@journal/core/widgets';

export interface HomeWidgets {
  /** False in a browser. */
  readonly available: boolean;
  show(plan: WidgetPlan, now: Moment): Promise<void>;
  /** Starts or updates the live activity, and ends it at 0. Null where the system has no live activities. */
  readonly showLiveActivity: ((count: number, plan: WidgetPlan) => Promise<void>) | null;
}
