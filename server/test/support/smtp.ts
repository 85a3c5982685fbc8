import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that keeps what it is sent. While `down` is set, it refuses mail. */
export async function startSmtp() {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(smtp.down ? new Error('Down for now') : undefined),
    async onData(stream, { envelope }, done) {
      smtp.inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address).join(),
        raw: await text(stream),
      });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtp = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    inbox: [],
    down: false,
    /** The sign-in code that was last sent to this address. */
    codeFor: email => smtp.inbox.findLast(({ to }) => to === email).raw.match(/code is (\d{6})/)[1],
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return smtp;
}
