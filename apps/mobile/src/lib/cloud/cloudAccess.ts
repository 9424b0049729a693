import { requireOptionalNativeModule } from 'expo';

export interface ICloudItem {
  name: string;
  bytes: number;
  downloaded: boolean;
  uploaded: boolean;
  overQuota: boolean;
}

export interface AppleAccess {
  /** Null where nobody is signed in, or iCloud Drive is off for the app. */
  account(): Promise<string | null>;
  /** Leaves the query running, and starts to download whatever is not on the device yet. */
  listItems(): Promise<ICloudItem[]>;
  /** Reports the running query's updates. The query stops with the last listener. */
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

export interface AndroidAccess {
  hasPlayServices(): Promise<boolean>;
  /** Null without consent. With `ask`, the system's sheet asks for it. */
  driveToken(ask: boolean): Promise<string | null>;
  forgetToken(token: string): Promise<void>;
}

/** Our own module, in modules/cloud-access. Null in Expo Go. */
export function findCloudAccess<Module extends AppleAccess | AndroidAccess>(): Module | null {
  return requireOptionalNativeModule<Module>('CloudAccess');
}
