import type { TimeOfDay } from './days';

export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Explanations that are shown once. */
export const NOTICES = ['letter-keeping', 'hibernation'] as const;
export type Notice = (typeof NOTICES)[number];

export const MOST_PRE_DUE_DAYS = 30;

export interface Settings {
  onboarded: boolean;
  language: 'system' | Language;
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
  /** 0 is off. */
  preDueReminderDays: number;
  followUp: boolean;
  importanceBoost: boolean;
  missedReminder: boolean;
  calendarSync: boolean;
  cloudSync: boolean;
  skin: string;
  seenNotices: Notice[];
}

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  language: 'system',
  quietStart: '22:00',
  quietEnd: '08:00',
  preDueReminderDays: 3,
  followUp: true,
  importanceBoost: true,
  missedReminder: false,
  calendarSync: false,
  cloudSync: false,
  skin: 'classic',
  seenNotices: [],
};

/** Reads a BCP 47 tag. An explicit script wins over the region. */
export function languageOfTag(tag: string): Language {
  const [language, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return 'en';
  if (rest.includes('hans')) return 'zh-Hans';
  return rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part)) ? 'zh-Hant' : 'zh-Hans';
}
