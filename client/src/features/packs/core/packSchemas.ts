import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createNameSchema } from '../../../api/nameSchema';
import { colorValues } from '../../../api/schema';

const PACK_NAME_LENGTH = { min: 3, max: 32 };

export function createPackSchema(t: TFunction) {
  return z.object({
    name: createNameSchema(t, PACK_NAME_LENGTH),
    color: z.enum(colorValues),
  });
}

export function createInviteSchema(t: TFunction) {
  return z.object({ code: z.string().trim().min(1, t('packs.join.codeRequired')) });
}
