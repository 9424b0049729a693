import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import { t } from '@/i18n';

import type { Authenticator, OwnerCheck } from './authenticatorPort';

// Not `not_enrolled`: iOS says that of a phone that has a passcode but no face or finger.
const MEANINGS: Partial<Record<LocalAuthenticationError, OwnerCheck>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  passcode_not_set: 'no-passcode',
};

async function ask(reason: string): Promise<OwnerCheck> {
  // `isEnrolledAsync` would overlook a passcode.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-passcode';
  const result = await authenticateAsync({ promptMessage: reason, cancelLabel: t('common.cancel') });
  return result.success ? 'passed' : (MEANINGS[result.error] ?? 'failed');
}

export const authenticator: Authenticator = {
  available: true,
  checkOwner: (reason) => ask(reason).catch(() => 'failed'),
};
