import type { PlanLimits } from './billing/limits';
import type { Moment } from './days';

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
