export type Plan = 'basic' | 'pro';

export type ProFeature =
  | 'customCycles'
  | 'extraReminders'
  | 'fullReports'
  | 'templates'
  | 'appLock'
  | 'richExports'
  | 'skins'
  | 'ritualWidgets';

export interface PlanLimits extends Record<ProFeature, boolean> {
  decisions: number;
  cyclesPerDecision: number;
  cyclePresets: readonly number[];
  letterCharacters: number;
  letterPhotos: number;
  voiceSeconds: number;
  /** The user's own tags, and as many emotions, beside the built-in ones. */
  ownLabels: number;
}

/** Every difference between Basic and Pro. */
export const PLANS: Record<Plan, PlanLimits> = {
  basic: {
    decisions: 25,
    cyclesPerDecision: 1,
    cyclePresets: [30, 90],
    letterCharacters: 200,
    letterPhotos: 1,
    voiceSeconds: 60,
    ownLabels: 10,
    customCycles: false,
    extraReminders: false,
    fullReports: false,
    templates: false,
    appLock: false,
    richExports: false,
    skins: false,
    ritualWidgets: false,
  },
  pro: {
    decisions: Infinity,
    cyclesPerDecision: Infinity,
    cyclePresets: [30, 90, 365],
    letterCharacters: 1000,
    letterPhotos: 9,
    voiceSeconds: 180,
    ownLabels: Infinity,
    customCycles: true,
    extraReminders: true,
    fullReports: true,
    templates: true,
    appLock: true,
    richExports: true,
    skins: true,
    ritualWidgets: true,
  },
};

/** Limits that hold on every plan. */
export const LIMITS = {
  titleCharacters: 120,
  longFieldCharacters: 10_000,
  labelCharacters: 40,
  options: 10,
  cycleDays: 3650,
  shortestVoiceSeconds: 1,
  photoEdgePixels: 2048,
  photoShortSidePixels: 1080,
  /** Android refuses to draw a bitmap over 100 MB, at 4 bytes a pixel. This is half of that. */
  photoAreaPixels: 12_000_000,
  photoLongestEdgePixels: 16_000,
  recordBytes: 1_000_000,
  importBytes: 20_000_000,
  importRows: 20_000,
} as const;
