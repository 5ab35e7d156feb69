import type { TFunction } from 'i18next';
import { z } from 'zod';

import { type City, colorValues } from '../../../api/schema';

const NAME_LENGTH = { min: 3, max: 24 };

/** Counts code points after normalization, as the server does, so an emoji or an accented letter is one. */
export function hasValidNameLength(displayName: string): boolean {
  const characterCount = Array.from(displayName.trim().normalize()).length;
  return characterCount >= NAME_LENGTH.min && characterCount <= NAME_LENGTH.max;
}

export function createIdentitySchema(t: TFunction) {
  return z.object({
    displayName: z.string().trim().refine(hasValidNameLength, t('profile.identity.nameLength', NAME_LENGTH)),
    color: z.enum(colorValues),
  });
}

export type IdentityValues = z.infer<ReturnType<typeof createIdentitySchema>>;

export function createOnboardingSchema(t: TFunction) {
  return createIdentitySchema(t).extend({
    homeCity: z.custom<City | null>((city) => city !== null, t('profile.city.required')),
  });
}
