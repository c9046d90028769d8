import * as z from 'zod';
import { LIMITS } from '../limits';

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const CODE_MESSAGE = 'Enter the 6-digit code from the e-mail.';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const signInResultSchema = z.object({
  token: z.string(),
  statusToken: z.string().describe('The bearer token of GET /auth/account-status. It outlives the account.'),
  isNew: z.boolean(),
  userId: z.string(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;
