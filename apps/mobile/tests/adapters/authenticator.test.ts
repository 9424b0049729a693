import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authenticator } from '@/lib/security/authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  authenticateAsync.mockReset().mockResolvedValue({ success: true });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test('a passcode alone is enough, and the fallback to it stays on', async () => {
  expect(await authenticator.checkOwner('Unlock')).toBe('passed');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: expect.any(String),
  });
});

test('a phone with no passcode is not prompted', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await authenticator.checkOwner('Unlock')).toBe('no-passcode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', ['user_cancel', 'system_cancel', 'app_cancel']],
  ['no-passcode', ['passcode_not_set']],
  [
    'failed',
    ['authentication_failed', 'lockout', 'timeout', 'user_fallback', 'not_enrolled', 'not_available'],
  ],
  [
    'failed',
    ['no_space', 'unable_to_process', 'invalid_context', 'unknown', 'unknown: -1004, No interaction'],
  ],
])('%s is the meaning of %j', async (check, errors) => {
  for (const error of errors) {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect([error, await authenticator.checkOwner('Unlock')]).toEqual([error, check]);
  }
});

test('a call that throws has failed, and is not taken for a missing passcode', async () => {
  authenticateAsync.mockRejectedValue(new Error('No activity'));
  expect(await authenticator.checkOwner('Unlock')).toBe('failed');
  getEnrolledLevelAsync.mockRejectedValue(new Error('Context lost'));
  expect(await authenticator.checkOwner('Unlock')).toBe('failed');
});
