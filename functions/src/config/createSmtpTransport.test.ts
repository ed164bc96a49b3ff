import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { createSmtpTransport } from './createSmtpTransport';

const cleartextServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
});

beforeAll(() => once(cleartextServer.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => new Promise<void>(resolve => cleartextServer.close(resolve)));

it('refuses to send through a server that does not offer TLS', async () => {
  const { port } = cleartextServer.server.address() as AddressInfo;
  const transport = createSmtpTransport(`smtp://127.0.0.1:${port}`);

  const delivery = transport.sendMail({
    from: 'sender@example.com',
    to: 'recipient@example.com',
    text: 'Body',
  });

  await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
});
