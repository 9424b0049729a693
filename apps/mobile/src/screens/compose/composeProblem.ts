export interface ComposeProblem {
  message: string;
  /** `settings`: the phone's settings are where to put it right. */
  remedy?: 'settings';
}

/** Shows a message above Compose's buttons, where the keyboard never hides it. Null clears it. */
export type ReportProblem = (message: string | null, remedy?: ComposeProblem['remedy']) => void;
