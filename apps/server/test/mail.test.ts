import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startEmbedded } from '../../../tests/support/stacks';
import { call, forThisTest, signUp } from './client';

async function serverWithMail(password: string) {
  const inbox: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _, done) =>
      auth.password === 'p@ss' ? done(null, { user: auth.username }) : done(new Error('No')),
    async onData(stream, { envelope }, done) {
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://bonsai:${password}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const stack = await forThisTest(
    startEmbedded({ SMTP_URL, MAIL_FROM: 'Bonsai <trees@example.com>' }),
  );
  const { email } = (await signUp(stack)).credentials;
  for (const address of [email, 'nobody@example.com']) {
    expect((await call(stack, 'POST /auth/reset', { body: { email: address } })).status).toBe(204);
  }
  // Stopping waits for the mail that is on its way.
  await stack.restart();
  return { stack, inbox, email };
}

test('a reset code goes by SMTP to the account alone, and not to the log', async () => {
  const { stack, inbox, email } = await serverWithMail('p%40ss');
  expect(inbox).toEqual([
    { to: [email], message: expect.stringContaining('From: Bonsai <trees@example.com>') },
  ]);
  const code = /Your code is (\w{10})\b/.exec(inbox[0]!.message)?.[1];
  const body = { email, code, password: 'a new password' };
  expect((await call(stack, 'POST /auth/reset/confirm', { body })).status).toBe(204);
  expect(stack.log).toEqual([]);
});

test('mail that cannot be sent is logged, without the code', async () => {
  const { stack, inbox } = await serverWithMail('wrong');
  expect(inbox).toEqual([]);
  expect(stack.log.map((entry) => entry.split('\n')[0])).toEqual([
    'A reset code was not sent; check SMTP_URL: Error EAUTH',
  ]);
});
