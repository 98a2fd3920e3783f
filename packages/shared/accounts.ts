import { z } from 'zod';

export const GRANT_DAYS = 7;
export const INVITE_CODE_LENGTH = 8;
export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_MINUTES = 10;

/** Carries a random value that the app keeps across sign-outs, so that an installation redeems only once. */
export const INSTALLATION_HEADER = 'Installation-Id';

/** Without the spaces, dashes and invisible marks that typing or pasting adds. */
const typedCode = z.string().overwrite((text) => text.replace(/[\s\u200b-\u2015-]/g, '').toUpperCase());

const INVITE_CODE_RULE = `An invite code is ${INVITE_CODE_LENGTH} letters and digits.`;
export const inviteCodeSchema = typedCode.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), INVITE_CODE_RULE);

const EMAIL_RULE = 'Enter an address like name@example.com.';
export const loginRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, EMAIL_RULE).pipe(z.email(EMAIL_RULE)),
  code: typedCode
    .regex(new RegExp(`^\\d{${LOGIN_CODE_LENGTH}}$`), `Enter the ${LOGIN_CODE_LENGTH} digits from the e-mail.`)
    .optional(),
});
export const redeemRequestSchema = z.object({ code: inviteCodeSchema });

export const tokenReplySchema = z.object({ token: z.string().min(1) });
export const redeemReplySchema = z.object({ days: z.int(), expiresAt: z.iso.datetime() });
export const entitlementReplySchema = z.object({
  proActive: z.boolean(),
  source: z.enum(['purchase', 'referral', 'none']),
  expiresAt: z.iso.datetime().nullable(),
  freeDaysLeft: z.int().nonnegative(),
});

export type RedeemReply = z.infer<typeof redeemReplySchema>;
export type EntitlementReply = z.infer<typeof entitlementReplySchema>;

/** Each `{error}` that the server answers with, and its HTTP status. */
export const REFUSAL_STATUS = {
  bad_request: 400,
  wrong_code: 400,
  expired_code: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_route: 404,
  own_code: 409,
  already_redeemed: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalReason = keyof typeof REFUSAL_STATUS;
