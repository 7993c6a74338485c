import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .regex(z.regexes.unicodeEmail, 'Enter an email like name@example.com');

// The server counts code points, whereas `length` counts UTF-16 code units.
const newPasswordSchema = z
  .string()
  .refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => [...password].length <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters`,
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
  rememberMe: z.boolean(),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z
  .object({
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'Enter the 6 digits from the email'),
    password: newPasswordSchema,
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: 'The passwords don’t match',
  });

export type SignInValues = z.infer<typeof signInSchema>;
