import { createTransport } from 'nodemailer';
import { RequestError } from '@/server/errors';
import type { Settings } from '@/server/settings';
import { CODE_MINUTES } from './codes';

/** `appUrl` is where the link in the mail leads. */
export type SendCode = (email: string, code: string, appUrl: string) => Promise<void>;

/** Each step of the exchange gives up well before a device does, so that the user is told why. */
const PATIENCE_MS = 6000;

function mailText(email: string, code: string, appUrl: string): string {
  // After "#", so that the code reaches no server's log, and a mail scanner that fetches the link does not use it up.
  const link = `${appUrl}/sign-in#${new URLSearchParams({ email, code })}`;
  return [
    `Your sign-in code is ${code}`,
    `Type it into the app, or open this link to sign in with this browser:\n${link}`,
    `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ].join('\n\n');
}

/** By mail, or with no mail server on the console. */
export function codeSender({ smtpUrl, mailFrom }: Settings, print: (line: string) => void): SendCode {
  if (!smtpUrl) return async (email, code) => print(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return async (email, code, appUrl) => {
    const text = mailText(email, code, appUrl);
    try {
      await transport.sendMail({ from: mailFrom, to: email, subject: 'Your Warehouse Stock sign-in code', text });
    } catch (error) {
      print(`Could not send mail to ${email}: ${(error as Error).message}`);
      const message = 'The e-mail could not be sent. Try again, or ask an administrator for a code.';
      throw new RequestError(503, 'mail_down', message);
    }
  };
}
