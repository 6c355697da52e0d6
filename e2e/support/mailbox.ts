import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { call, newEmail } from './caller';

/** An SMTP server on loopback that keeps what it is sent. It refuses addresses that start with `refused`. */
export async function startMailbox() {
  const messages: { from: string; to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('refused') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const codeFor = (email) =>
    /code is (\d{6})/.exec(messages.findLast(({ to }) => to.includes(email)).source)[1];

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    codeFor,
    /** Signs in to a real server with the code that it mails. */
    async signIn(url, email = newEmail()) {
      await call(url, 'POST', '/auth/code', { email });
      const { body: tokens } = await call(url, 'POST', '/auth/verify', { email, code: codeFor(email) });
      const send = (method, path, body?) => call(url, method, path, body, tokens.accessToken);
      return { email, tokens, send, userId: (await send('GET', '/account')).body.user.id };
    },
    stop: () => new Promise((stopped) => smtp.close(stopped)),
  };
}
