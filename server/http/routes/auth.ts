import { z } from 'zod';
import { email } from '@/lib/warehouse/fields';
import { requestCode, verifyCode } from '@/server/accounts/codes';
import { revokeToken } from '@/server/accounts/tokens';
import { localUrl, networkUrl } from '@/server/http/addresses';
import { userSchema } from '@/server/http/answer-schemas';
import type { Routes } from '@/server/http/routing';

/** Roomy enough for a whole shift behind one address. It is each account's own allowance that stops guessing. */
const config = { access: 'anyone', rateLimit: { max: 600, timeWindow: 60_000 } } as const;

export const authRoutes: Routes = async (app, { warehouse, settings, sendCode }) => {
  app.post(
    '/auth/request',
    {
      config,
      schema: {
        summary: 'Send a one-time code to an active user',
        body: z.object({ email }),
        response: { 200: z.object({ sentTo: z.enum(['mail', 'console']) }) },
      },
    },
    async ({ body }) => {
      const { code } = await requestCode(warehouse, body.email);
      // Never the request's Host header: whoever asks could point the link, and so the code, at a site of their own.
      await sendCode(body.email, code, networkUrl(app.server, settings.publicUrl) ?? localUrl(app.server));
      return { sentTo: settings.smtpUrl ? ('mail' as const) : ('console' as const) };
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Trade a code for a token',
        body: z.object({ email, code: z.string('The code is required, as text.').max(40) }),
        response: { 200: z.object({ token: z.string(), user: userSchema }) },
      },
    },
    ({ body }) => verifyCode(warehouse, body.email, body.code),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke the token that is sent', response: { 200: z.object({}) } } },
    async ({ caller }) => {
      await revokeToken(warehouse, caller);
      return {};
    },
  );
};
