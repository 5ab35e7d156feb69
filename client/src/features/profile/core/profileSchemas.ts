import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createNameSchema } from '../../../api/nameSchema';
import { type City, colorValues } from '../../../api/schema';

export const DISPLAY_NAME_LENGTH = { min: 3, max: 24 };

export function createIdentitySchema(t: TFunction) {
  return z.object({
    displayName: createNameSchema(t, DISPLAY_NAME_LENGTH),
    color: z.enum(colorValues),
  });
}

export type IdentityValues = z.infer<ReturnType<typeof createIdentitySchema>>;

export function createOnboardingSchema(t: TFunction) {
  return createIdentitySchema(t).extend({
    homeCity: z.custom<City | null>((city) => city !== null, t('profile.city.required')),
  });
}
