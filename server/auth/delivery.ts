import { Refusal, SetupProblem } from '../errors';
import type { Settings } from '../settings';
import { CODE_MINUTES, type Deliver } from './codes';

// The phone waits 20 seconds for the whole call.
const MAIL_TIMEOUT_MS = 15_000;

export const printCode: Deliver = async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

/** Most mail services accept only the account's own address as the sender. */
function defaultSender({ username, hostname }: URL): string {
  const user = decodeURIComponent(username);
  return user.includes('@') ? user : `no-reply@${hostname}`;
}

export async function codeMailer({ smtpUrl, mailFrom }: Settings): Promise<Deliver> {
  if (!smtpUrl) {
    throw new SetupProblem(
      'Set SMTP_URL, such as smtps://user:password@host:465, so that sign-in codes can be mailed. To try the app without mail, use `npm start` or `npm run phone`.',
    );
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
  });
  const from = mailFrom ?? { name: 'Baby Growth Log', address: defaultSender(new URL(smtpUrl)) };

  return async (email, code) => {
    try {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Baby Growth Log code`,
        text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
      });
    } catch (cause) {
      throw new Refusal('mail_failed', 'The code could not be mailed. Check the address and try again.', {
        cause,
      });
    }
  };
}
