import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

/** The messages of the schemas below. The app translates them. */
export type CredentialIssue =
  | 'emailInvalid'
  | 'phoneInvalid'
  | 'phoneLacksCountryCode'
  | 'passwordMissing'
  | 'passwordTooShort'
  | 'passwordTooLong'
  | 'codeIncomplete';

function reportIssue(error: CredentialIssue): { error: CredentialIssue } {
  return { error };
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(reportIssue('emailInvalid')).max(254, reportIssue('emailInvalid')));

/** Accepts a number as people write it, and returns it in E.164. */
export const phoneSchema = z
  .string()
  .overwrite(normalizePhoneNumber)
  .regex(/^\+?\d{7,15}$/, { ...reportIssue('phoneInvalid'), abort: true })
  .regex(/^\+[1-9]/, reportIssue('phoneLacksCountryCode'));

export const passwordSchema = z.string().min(1, reportIssue('passwordMissing'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, reportIssue('passwordTooShort'))
  .max(MAX_PASSWORD_LENGTH, reportIssue('passwordTooLong'));

export const codeSchema = z
  .string()
  .overwrite(extractDigits)
  .length(CODE_LENGTH, reportIssue('codeIncomplete'));

/** Where a sign-in code is sent. */
export const recipientSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), address: emailSchema }),
  z.object({ channel: z.literal('phone'), address: phoneSchema }),
]);
export type Recipient = z.infer<typeof recipientSchema>;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function normalizePhoneNumber(text: string): string {
  // A number copied from iOS Contacts has non-breaking hyphens and invisible direction marks.
  const compactNumber = text.replace(/[\s().\u2010-\u2015\u202a-\u202e-]/g, '');
  const isRussianMobileNumber = /^[78]9\d{9}$/.test(compactNumber);
  return isRussianMobileNumber ? `+7${compactNumber.slice(1)}` : compactNumber.replace(/^00/, '+');
}
