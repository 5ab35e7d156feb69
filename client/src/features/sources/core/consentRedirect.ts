import { z } from 'zod';

// Any app can open the redirect link, so a parameter that is not one string counts as absent.
const parameterSchema = z.string().optional().catch(undefined);
const redirectSchema = z.object({ code: parameterSchema, state: parameterSchema, scope: parameterSchema });

/** `code` is absent when the user refused. */
export function parseConsentRedirect(parameters: object) {
  return redirectSchema.parse(parameters);
}
