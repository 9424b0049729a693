import type { WallTime } from './quietHours';

/** `more` stands for the reminders that did not fit, and asks the user to open the app. */
export type ReminderKind = 'due' | 'important' | 'follow-up' | 'missed' | 'before' | 'more' | 'test';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReminderWords {
  title: string;
  body: string;
}

export type Scheduled = { status: 'scheduled'; id: string } | { status: 'denied' };

export interface Reminders {
  /** False in a browser, which can remind only while its tab is open. */
  readonly worksWhileClosed: boolean;
  /** `cycleId` is null where one reminder covers several cycles. Scheduling the same time again replaces it. */
  schedule(
    cycleId: string | null,
    fireAt: WallTime,
    kind: ReminderKind,
    words: ReminderWords,
  ): Promise<Scheduled>;
  cancel(ids: string[]): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  pendingIds(): Promise<string[]>;
  sendNow(words: ReminderWords): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(listener: (cycleId: string | null) => void): () => void;
}

export function reminderId({ day, time }: WallTime): string {
  return `review-${day}T${time}`;
}
