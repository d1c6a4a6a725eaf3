import { z } from 'zod';

import type { KeyValueStorage } from '../../services/KeyValueStorage';

export const VAULT_CONFIG_KEY = 'vaultConfig';
export const MIN_PASSKEY_LENGTH = 4;
export const MAX_PASSKEY_LENGTH = 8;
/** Stored beside each hash, so that it can be raised without invalidating passkeys. */
export const HASH_ITERATION_COUNT = 100_000;

const vaultConfigSchema = z.object({
  passkeyHash: z.string().min(1),
  salt: z.string().min(1),
  iterationCount: z.int().positive(),
  biometricsAllowed: z.boolean(),
  failedAttempts: z.int().nonnegative(),
  lastFailureAt: z.object({ elapsedMs: z.number(), bootCount: z.number() }).nullable(),
});

export type VaultConfig = z.infer<typeof vaultConfigSchema>;

/** Resolves null when no passkey is set. Rejects when the stored value is unreadable or invalid. */
export async function readVaultConfig(secureStorage: KeyValueStorage): Promise<VaultConfig | null> {
  const text = await secureStorage.getItem(VAULT_CONFIG_KEY);
  return text === null ? null : vaultConfigSchema.parse(JSON.parse(text));
}
