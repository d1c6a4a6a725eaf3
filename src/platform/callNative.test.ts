import { ServiceError } from '../services/ServiceError';
import { callNative } from './callNative';

const rejectWithError = (message: string, code?: string) =>
  callNative(() => Promise.reject(Object.assign(new Error(message), { code })));

test('keeps the code that a native module rejected with', async () => {
  await expect(rejectWithError('no activity', 'NOT_FOUND')).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test.each([
  ['Error code 13: database or disk is full', 'STORAGE_FULL'],
  ['write failed: ENOSPC (No space left on device)', 'STORAGE_FULL'],
  ['Error code 11: database disk image is malformed', 'DATA_CORRUPT'],
  ['Error code 26: file is not a database', 'DATA_CORRUPT'],
  ['Error code 19: UNIQUE constraint failed', 'UNKNOWN'],
])('maps the library error "%s" to %s', async (message, code) => {
  await expect(rejectWithError(message, 'ERR_LIBRARY')).rejects.toMatchObject({ code, message });
});

test('converts a synchronous throw to a ServiceError rejection', async () => {
  const result = callNative(() => {
    throw new TypeError('module is undefined');
  });
  await expect(result).rejects.toBeInstanceOf(ServiceError);
});
