import type { ApiErrorCode } from '../../api/apiError';

const codes = {
  network: "Can't reach Spokeland. Check your connection and try again.",
  invalid_request: "That didn't go through. Check what you entered and try again.",
  invalid_email: 'Enter an e-mail address like name@example.com.',
  invalid_name: 'Choose a different name, with 3 to 24 characters.',
  wrong_code: "That code isn't right. Check the latest e-mail and try again.",
  expired_code: 'That code has expired. Send a new one.',
  invalid_authorization: 'That took too long. Link the source again.',
  missing_permission:
    'Spokeland needs access to all your activities. Link it again and leave every box ticked.',
  unauthenticated: "You've been signed out. Sign in again.",
  onboarding_required: 'Finish setting up your profile first.',
  not_pack_owner: "Only the pack's owner can do that.",
  not_found: 'That is no longer here. It may have been deleted.',
  pack_not_found: "That pack was deleted, or you're no longer in it.",
  invite_not_found: 'No pack has that code. Check it, or ask for a new invite.',
  name_taken: 'That name is taken. Try another.',
  disclosure_required: "First agree to show your squares on this pack's map.",
  week_ended: "That week has ended, so the ride's pack can't be changed.",
  pack_limit_reached: "You can't be in any more packs. Leave one first.",
  source_not_linked: "That source isn't linked. Link it first.",
  source_account_taken: 'That account is already linked to another rider.',
  limit_exceeded: 'That is too large. Try fewer or smaller files.',
  locked: 'Too many wrong codes. Try again in 15 minutes.',
  rate_limited: 'Too many tries. Wait a moment and try again.',
  internal: 'Something went wrong on our side. Try again.',
  unavailable: 'Spokeland is unavailable right now. Try again in a moment.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  source_unavailable: "That source isn't available right now. Try again later.",
} as const satisfies Record<ApiErrorCode, string>;

export const errors = {
  codes,
  timedCodes: {
    locked_one: 'Too many wrong codes. Try again in a minute.',
    locked_other: 'Too many wrong codes. Try again in {{count, number}} minutes.',
    rate_limited_one: 'Too many tries. Try again in a minute.',
    rate_limited_other: 'Too many tries. Try again in {{count, number}} minutes.',
  },
  invalidPackName: 'Choose a different name, with 3 to 32 characters.',
  unexpected: 'Something went wrong. Try again.',
  crash: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Your rides and squares are safe.",
  },
  notFound: {
    title: 'Off the map',
    message: "That link doesn't lead anywhere in Spokeland.",
  },
  backToMap: 'Back to the map',
  backToStart: 'Back to the start',
} as const;
