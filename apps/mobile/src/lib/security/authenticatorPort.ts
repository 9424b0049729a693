export type OwnerCheck = 'passed' | 'cancelled' | 'failed' | 'no-passcode';

export interface Authenticator {
  /** False in a browser. */
  available: boolean;
  /** Asks for face, fingerprint or passcode, giving `reason` in the system's prompt. Never rejects. */
  checkOwner(reason: string): Promise<OwnerCheck>;
}
