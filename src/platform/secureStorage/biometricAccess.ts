import type { StorageMetadata } from 'react-native-sensitive-info';

import type { BiometricAccess } from '../../services/SecureStorage';
import { getErrorMessage, getNativeErrorCode } from '../callNative';

const BIOMETRIC_POLICIES: readonly StorageMetadata['accessControl'][] = [
  'biometryAny',
  'biometryCurrentSet',
  'secureEnclaveBiometry',
];

// On Android the library reports an invalidated or deleted key without an error code.
const LOST_KEY_PATTERN = /Item must be recreated|AEADBadTagException/;

/** Interprets a read or write of the sentinel. `operation` resolves null when there is no item. */
export async function resolveBiometricAccess(
  operation: () => Promise<{ metadata: Pick<StorageMetadata, 'accessControl'> } | null>,
): Promise<BiometricAccess> {
  try {
    const item = await operation();
    if (!item) return { status: 'missing' };
    return {
      status: 'completed',
      isBiometryEnforced: BIOMETRIC_POLICIES.includes(item.metadata.accessControl),
    };
  } catch (error) {
    const code = getNativeErrorCode(error);
    if (code === 'E_AUTH_CANCELED') return { status: 'cancelled' };
    if (code === 'E_KEY_INVALIDATED' || LOST_KEY_PATTERN.test(getErrorMessage(error)))
      return { status: 'missing' };
    throw error;
  }
}
