import { combineSlices } from '@reduxjs/toolkit';
import { z } from 'zod';

import { onboardingSchema, onboardingSlice } from '../features/onboarding/onboardingSlice';
import { pomodoroStateSchema } from '../features/pomodoro/pomodoroSchemas';
import { pomodoroSlice } from '../features/pomodoro/pomodoroSlice';
import { entitlementSchema, FREE_ENTITLEMENT } from '../features/premium/entitlement';
import { entitlementSlice } from '../features/premium/entitlementSlice';
import { DEFAULT_SETTINGS, settingsSchema } from '../features/settings/settingsSchema';
import { settingsSlice } from '../features/settings/settingsSlice';
import { parseJson } from '../utils/parseJson';

const PERSISTED_SLICES = [
  { slice: settingsSlice, schema: settingsSchema, defaults: DEFAULT_SETTINGS },
  { slice: entitlementSlice, schema: entitlementSchema, defaults: FREE_ENTITLEMENT },
  { slice: pomodoroSlice, schema: pomodoroStateSchema, defaults: pomodoroSlice.getInitialState() },
  // Stored text means that this is not the first run, so a damaged step does not restart onboarding.
  { slice: onboardingSlice, schema: onboardingSchema, defaults: { step: null } },
];

export const PERSISTED_SLICE_NAMES = PERSISTED_SLICES.map(({ slice }) => slice.name);

export const persistedSlicesReducer = combineSlices(...PERSISTED_SLICES.map(({ slice }) => slice));

export type PersistedState = ReturnType<typeof persistedSlicesReducer>;

const objectSchema = z.record(z.string(), z.unknown());
type Fields = z.infer<typeof objectSchema>;

/**
 * Validates redux-persist's stored text: a JSON object with one JSON string for each slice. A missing
 * or invalid field takes its default, and the other fields are unaffected.
 */
export function parsePersistedState(text: string) {
  let isDamaged = false;

  const parseObject = (value: unknown): Fields => {
    const { data } = objectSchema.safeParse(value);
    isDamaged ||= !data;
    return data ?? {};
  };

  const parseFields = (storedFields: Fields, schema: z.ZodObject, defaults: Fields): Fields => {
    const fields = { ...defaults };
    for (const [name, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
      if (!(name in storedFields)) continue;
      const value = storedFields[name];
      if (fieldSchema instanceof z.ZodObject) {
        fields[name] = parseFields(parseObject(value), fieldSchema, defaults[name] as Fields);
        continue;
      }
      const result = fieldSchema.safeParse(value);
      if (result.success) fields[name] = result.data;
      else isDamaged = true;
    }
    return fields;
  };

  const storedSlices = parseObject(parseJson(text));
  const state = Object.fromEntries(
    PERSISTED_SLICES.map(({ slice: { name }, schema, defaults }) => {
      const { [name]: json = '{}' } = storedSlices;
      const storedFields = parseObject(typeof json === 'string' ? parseJson(json) : undefined);
      return [name, parseFields(storedFields, schema, defaults)];
    }),
  );
  return { state, isDamaged };
}
