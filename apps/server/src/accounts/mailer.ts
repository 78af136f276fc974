import { LIMITS } from '@bonsai/domain';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { withoutMessage, type Log } from '../log';

export interface Mailer {
  /** Returns at once: neither the wait nor a failure may tell the caller that the account exists. */
  sendCode(email: string, code: string): void;
  /** Waits for the mail that is on its way. */
  close(): Promise<void>;
}

const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

const letter = (code: string): string =>
  `Your code is ${code}\n\n` +
  `Enter it in Bonsai Records within ${LIMITS.resetCodeMinutes} minutes to choose a new password.\n` +
  'If you did not ask for it, ignore this message. Your password is unchanged.\n';

export function createMailer({ mail }: Config, log: Log): Mailer {
  if (!mail) {
    return {
      sendCode: (email, code) => log(`Reset code for ${JSON.stringify(email)}: ${code}`),
      close: () => Promise.resolve(),
    };
  }
  const transport = createTransport({ url: mail.url, ...TIMEOUTS });
  const sending = new Set<Promise<unknown>>();
  return {
    sendCode(address, code) {
      const subject = 'Reset your Bonsai Records password';
      const sent = transport
        .sendMail({ from: mail.from, to: { name: '', address }, subject, text: letter(code) })
        .catch((error) =>
          log(`A reset code was not sent; check SMTP_URL: ${withoutMessage(error)}`),
        )
        .finally(() => sending.delete(sent));
      sending.add(sent);
    },
    async close() {
      await Promise.all(sending);
      transport.close();
    },
  };
}
