import { createTransport } from 'nodemailer';
import { startSmtpServer } from '../../../dev/mail/startSmtpServer';
import { MINUTE_MS } from '../../../domain/time/duration';
import { deliverDueMail } from '../../../functions/src/mail/deliverMail';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { sendEnquiry } from '../../support/sendEnquiry';

let smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;
let user: TestUser;

const exchange = setUpHostedExchange(async () => {
  smtpServer = await startSmtpServer();
  return startHostedExchange({
    mailTransport: createTransport(smtpServer.url),
    logger: { warn: jest.fn(), error: console.error },
  });
});

beforeEach(async () => {
  user = await exchange.createUser();
});

afterEach(() => smtpServer.stop());

async function deliverMailOverSmtp() {
  await deliverDueMail(exchange.dependencies);
  return smtpServer.getReceivedMail();
}

it('mails an enquiry to support, with replies going to the user', async () => {
  await sendEnquiry(user, { subject: '입금 문의', body: '입금이 안 돼요.' });

  expect(await deliverMailOverSmtp()).toMatchObject([
    {
      to: 'support@naru.example',
      replyTo: user.email,
      subject: '[Enquiry: deposit] 입금 문의',
      text: expect.stringContaining('입금이 안 돼요.'),
    },
  ]);
});

it('keeps the second line of a subject inside the subject', async () => {
  await sendEnquiry(user, { subject: 'Help\r\nBcc: other@example.com' });

  expect(await deliverMailOverSmtp()).toMatchObject([
    {
      to: 'support@naru.example',
      subject: '[Enquiry: deposit] Help Bcc: other@example.com',
    },
  ]);
});

it('keeps markup and line breaks in a body as text', async () => {
  const body = '<b>Bold</b> & more\n.\nLast line';
  await sendEnquiry(user, { body });

  const [mail] = await deliverMailOverSmtp();

  expect(mail?.text).toContain(body);
});

describe('when the first delivery fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(exchange.dependencies.mailTransport, 'sendMail')
      .mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await sendEnquiry(user);
    await deliverMailOverSmtp();
  });

  it('keeps the enquiry open', async () => {
    expect(await exchange.readDocuments('enquiries')).toMatchObject([
      { state: 'open' },
    ]);
  });

  it('delivers the mail a minute later', async () => {
    exchange.clock.advanceTime(MINUTE_MS);

    expect(await deliverMailOverSmtp()).toHaveLength(1);
  });
});
