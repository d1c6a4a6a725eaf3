export const SERVICE_ERROR_CODES = [
  /** No installed activity handles the intent, or the target no longer exists. */
  'NOT_FOUND',
  'PERMISSION_DENIED',
  /** The network, a remote service or a system service did not respond. */
  'UNAVAILABLE',
  'STORAGE_FULL',
  'DATA_CORRUPT',
  'UNKNOWN',
] as const;

export type ServiceErrorCode = (typeof SERVICE_ERROR_CODES)[number];

/** The rejection value of every service method. `message` is for developers and is never displayed. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'UNKNOWN';
}
