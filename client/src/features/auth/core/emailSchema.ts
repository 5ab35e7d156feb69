import { z } from 'zod';

// The pattern only catches slips; the server decides which addresses are valid.
export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
});
