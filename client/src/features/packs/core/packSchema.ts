import type { TFunction } from 'i18next';
import { z } from 'zod';

import { colorValues } from '../../../api/schema';

const NAME_LENGTH = { min: 3, max: 32 };

function hasValidLength(name: string): boolean {
  const characterCount = Array.from(name.normalize()).length;
  return characterCount >= NAME_LENGTH.min && characterCount <= NAME_LENGTH.max;
}

export function createPackSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().refine(hasValidLength, t('packs.form.nameLength', NAME_LENGTH)),
    color: z.enum(colorValues),
  });
}

export function createInviteSchema(t: TFunction) {
  return z.object({ code: z.string().trim().min(1, t('packs.join.codeRequired')) });
}
