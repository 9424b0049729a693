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
  /** New for each action. Revisions name the edit by it. */
  editId: string;
  newId: IdSource;
}
