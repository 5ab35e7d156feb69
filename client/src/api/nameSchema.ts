import type { TFunction } from 'i18next';
import { z } from 'zod';

type LengthRange = Record<'min' | 'max', number>;

/** Counts code points after normalization, as the server does, so an emoji or an accented letter is one. */
export function hasValidLength(name: string, { min, max }: LengthRange): boolean {
  const characterCount = Array.from(name.trim().normalize()).length;
  return characterCount >= min && characterCount <= max;
}

/** The name of a user or a pack. */
export function createNameSchema(t: TFunction, lengthRange: LengthRange) {
  return z
    .string()
    .trim()
    .refine((name) => hasValidLength(name, lengthRange), t('common.nameLength', lengthRange));
}
