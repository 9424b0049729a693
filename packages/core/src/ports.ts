import type { Moment } from './days';
import type { PlanLimits } from './billing/limits';

export interface Clock {
  now(): Moment;
}

export type IdSource = () => string;

/** Everything outside a record that a rule may depend on. */
export interface RuleContext {
  now: Moment;
  limits: PlanLimits;
  deviceId: string;
  newId: IdSource;
}
