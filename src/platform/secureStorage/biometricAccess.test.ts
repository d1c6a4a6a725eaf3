import { resolveBiometricAccess } from './biometricAccess';

const resolveRejection = (message: string, code?: string) =>
  resolveBiometricAccess(() => Promise.reject(Object.assign(new Error(message), { code })));

test.each([
  ['biometryAny', true],
  ['biometryCurrentSet', true],
  ['secureEnclaveBiometry', true],
  ['devicePasscode', false],
  ['none', false],
] as const)(
  'the policy %s gives isBiometryEnforced %s',
  async (accessControl, isBiometryEnforced) => {
    const access = await resolveBiometricAccess(async () => ({ metadata: { accessControl } }));
    expect(access).toEqual({ status: 'completed', isBiometryEnforced });
  },
);

test('an absent item is missing', async () => {
  expect(await resolveBiometricAccess(async () => null)).toEqual({ status: 'missing' });
});

test('an invalidated key is missing', async () => {
  expect(await resolveRejection('Decryption key invalidated. Item must be recreated.')).toEqual({
    status: 'missing',
  });
});

test('a dismissed prompt is cancelled', async () => {
  expect(await resolveRejection('Canceled', 'E_AUTH_CANCELED')).toEqual({ status: 'cancelled' });
});

test('a sensor lockout rejects', async () => {
  await expect(resolveRejection('Too many attempts')).rejects.toThrow('Too many attempts');
});
