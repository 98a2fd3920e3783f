import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It accepts a message once `beforeAccepting` resolves, and refuses it if that rejects. */
export async function startSmtp(beforeAccepting = async (_message) => {}) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      messages.push(await text(stream));
      beforeAccepting(messages.at(-1)).then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
