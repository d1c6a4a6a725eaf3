import { SERVICE_ERROR_CODES, ServiceError, type ServiceErrorCode } from '../services/ServiceError';

// expo-sqlite, AsyncStorage and react-native-fs report these conditions only in the message text.
const STORAGE_FULL_PATTERN = /database or disk is full|SQLITE_FULL|ENOSPC|No space left on device/i;
const DATA_CORRUPT_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|SQLITE_CORRUPT/i;

/** The `code` property that a native rejection carries. */
export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function classifyError(error: unknown): ServiceErrorCode {
  const serviceCode = SERVICE_ERROR_CODES.find((code) => code === getNativeErrorCode(error));
  if (serviceCode) return serviceCode;
  if (STORAGE_FULL_PATTERN.test(getErrorMessage(error))) return 'STORAGE_FULL';
  if (DATA_CORRUPT_PATTERN.test(getErrorMessage(error))) return 'DATA_CORRUPT';
  return 'UNKNOWN';
}

/** Runs `operation`, and converts whatever it throws or rejects with to a `ServiceError`. */
export async function callNative<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new ServiceError(classifyError(error), getErrorMessage(error));
  }
}
