import type { StorePurchase } from '@journal/core';

import { MemoryFiles } from './memoryFiles';

export type Platform = 'ios' | 'android';
export type Presence = 'active' | 'inactive' | 'background';
export type Permission = 'notifications' | 'microphone' | 'camera' | 'calendar';
export type Fields = Record<string, unknown>;

export interface Screen {
  width: number;
  height: number;
  /** The height of the status bar, and of the home or navigation bar. */
  top: number;
  bottom: number;
}

export interface NotificationRequest {
  identifier: string;
  content: Fields;
  trigger: Fields | null;
}

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface CalendarEvent extends Fields {
  day: string;
}

export interface SystemCalendar extends Fields {
  events: CalendarEvent[];
}

/** All that a phone keeps while the app is closed, and what its owner will do when the system asks. */
export class Device {
  zone = 'UTC';
  language = 'en-US';
  fontScale = 1;
  screen: Screen = { width: 390, height: 844, top: 47, bottom: 34 };

  readonly files: MemoryFiles;
  readonly storage = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly permissions = new Map<Permission, 'granted' | 'denied' | 'denied once'>();
  readonly notifications = new Map<string, NotificationRequest>();
  readonly channels = new Map<string, Fields>();
  readonly calendars: SystemCalendar[] = [];
  readonly widgets = new Map<string, unknown>();
  readonly liveActivities = new Set<{ props: unknown }>();
  readonly purchases: StorePurchase[] = [];
  /** What left the app through the share sheet or a chosen folder. */
  readonly shared: NamedFile[] = [];
  clipboard = '';
  /** The notification whose tap started the app, until the app clears it. */
  tapped: NotificationRequest | null = null;

  allowsPermissions = true;
  hasPasscode = true;
  passesAuthentication = true;
  /** What the next picker or the camera returns. With nothing here, the owner cancels. */
  nextPick: NamedFile[] = [];
  /** A pick that Android could not deliver, because it had closed the app behind the picker. */
  undeliveredPick: NamedFile[] = [];

  constructor(readonly platform: Platform) {
    this.files = new MemoryFiles(platform);
  }
}

/** What a stand-in may use during one run of the app. */
export interface Host {
  readonly device: Device;
  /** The size of all that the app has read from storage and from files. */
  bytesRead: number;
  now(): number;
  after(ms: number, task: () => void): void;
  emit(module: string, event: string, payload?: unknown): void;
  /** Shows a system dialog or another app's screen for a moment, with the change of presence that it causes. */
  cover(by: 'prompt' | 'authentication' | 'picker'): Promise<void>;
}

/** Native modules by the name that JavaScript asks for. */
export type StandIns = Record<string, object>;

export const codedError = (code: string, message = code): Error =>
  Object.assign(new Error(message), { code });
