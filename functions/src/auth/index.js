import { z } from 'zod';

import { emailSchema } from '../schemas.js';
import { sendSignInCode } from './sendSignInCode.js';
import { verifySignInCode } from './verifySignInCode.js';

export function createAuthFunctions({ definePublicCallable }) {
  return {
    sendSignInCode: definePublicCallable(z.object({ email: emailSchema }), sendSignInCode),
    verifySignInCode: definePublicCallable(
      z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) }),
      verifySignInCode,
    ),
  };
}
