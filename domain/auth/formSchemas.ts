import * as z from 'zod';
import { emailSchema, newPasswordSchema, recoveryCodeSchema } from './schemas';

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'password_required'),
});

export const passwordResetFormSchema = z.object({ email: emailSchema });

export const recoveryFormSchema = z.object({
  recoveryCode: recoveryCodeSchema,
});

export const newPasswordFormSchema = z
  .object({ password: newPasswordSchema, passwordConfirmation: z.string() })
  .refine(form => form.password === form.passwordConfirmation, {
    path: ['passwordConfirmation'],
    error: 'password_mismatch',
  });

export const signUpFormSchema = newPasswordFormSchema.safeExtend({
  email: emailSchema,
  hasConsented: z.boolean().refine(Boolean, 'consent_required'),
});
