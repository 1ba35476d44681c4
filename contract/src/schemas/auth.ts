import * as z from 'zod';

import { MAX_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits';
import { normalizeIdentifier } from '../rules/normalization';
import { emailInputSchema, identifyRule } from './fields';
import { userSchema } from './user';

function isValidCode(code: string): boolean {
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code);
}

/** Body of `POST /auth/code/request`. */
export const requestCodeSchema = z.object({ email: emailInputSchema });
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

/** Body of `POST /auth/code/verify`. */
export const verifyCodeSchema = requestCodeSchema.extend({
  code: z.string().overwrite(normalizeIdentifier).refine(isValidCode, identifyRule('code')),
});
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;

/** Body of `POST /auth/password`. */
export const passwordSignInSchema = requestCodeSchema.extend({
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type PasswordSignInInput = z.infer<typeof passwordSignInSchema>;

/** Body of `POST /auth/refresh` and `POST /auth/sign-out`. */
export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(500) });

export const tokenPairSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = tokenPairSchema.extend({ user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
