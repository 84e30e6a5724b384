import { object, string } from 'yup';

import { i18n } from '../../i18n';

/** The API's limits, in characters. */
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const TOKEN_LENGTH = 12;

/** Removes the spaces and hyphens of a typed invitation or reset token. */
export function normalizeToken(typedToken: string): string {
  return typedToken.replace(/[\s-]/g, '').toUpperCase();
}

/** Returns "K7QM-2XWD-4RTA". */
export function formatToken(token: string): string {
  return token.replace(/(.{4})(?=.)/g, '$1-');
}

export const emailSchema = string()
  .trim()
  .required()
  .email()
  // Yup accepts a domain without a dot, which the API does not.
  .matches(/@.+\./, { excludeEmptyString: true, message: () => i18n.t('validation.email') })
  .max(MAX_EMAIL_LENGTH);
const passwordSchema = string().required().max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
const tokenSchema = string()
  .transform(normalizeToken)
  .required()
  .length(TOKEN_LENGTH, () => i18n.t('auth.codeLength'));

export const signInSchema = object({ email: emailSchema, password: passwordSchema });
export const passwordResetSchema = object({ email: emailSchema });
export const passwordSetSchema = object({ oneTimeToken: tokenSchema, password: newPasswordSchema });
export const passwordChangeSchema = object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
