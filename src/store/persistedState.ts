import { z } from 'zod';

import { onboardingSchema, onboardingSlice } from '../features/onboarding/onboardingSlice';
import { pomodoroStateSchema } from '../features/pomodoro/pomodoroSchemas';
import { pomodoroSlice } from '../features/pomodoro/pomodoroSlice';
import { entitlementSchema, FREE_ENTITLEMENT } from '../features/premium/entitlement';
import { DEFAULT_SETTINGS, settingsSchema } from '../features/settings/settingsSchema';
import { parseJson } from '../utils/parseJson';

const PERSISTED_SLICES = {
  settings: { schema: settingsSchema, defaults: DEFAULT_SETTINGS },
  entitlement: { schema: entitlementSchema, defaults: FREE_ENTITLEMENT },
  pomodoro: { schema: pomodoroStateSchema, defaults: pomodoroSlice.getInitialState() },
  onboarding: { schema: onboardingSchema, defaults: onboardingSlice.getInitialState() },
};

export const PERSISTED_SLICE_NAMES = Object.keys(
  PERSISTED_SLICES,
) as (keyof typeof PERSISTED_SLICES)[];

const objectSchema = z.record(z.string(), z.unknown());

/**
 * Validates redux-persist's stored text: a JSON object with one JSON string for each slice. A missing
 * or invalid field takes its default, and the other fields are unaffected.
 */
export function parsePersistedState(text: string) {
  let isDamaged = false;

  const parseObject = (json: unknown): Record<string, unknown> => {
    if (json === undefined) return {};
    const { data } = objectSchema.safeParse(typeof json === 'string' ? parseJson(json) : undefined);
    isDamaged ||= !data;
    return data ?? {};
  };

  const parseSlice = (json: unknown, schema: z.ZodObject, defaults: object) => {
    const storedFields = parseObject(json);
    const fields: Record<string, unknown> = { ...defaults };
    for (const [name, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
      if (!(name in storedFields)) continue;
      const result = fieldSchema.safeParse(storedFields[name]);
      if (result.success) fields[name] = result.data;
      else isDamaged = true;
    }
    return fields;
  };

  const storedSlices = parseObject(text);
  const state = Object.fromEntries(
    Object.entries(PERSISTED_SLICES).map(([name, { schema, defaults }]) => [
      name,
      parseSlice(storedSlices[name], schema, defaults),
    ]),
  );
  return { state, isDamaged };
}
