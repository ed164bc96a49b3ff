import { MINUTE_MS } from '../../../domain/time/duration';
import { runTransaction } from '../../../functions/src/core/transaction';
import { deliverDueMail } from '../../../functions/src/mail/deliverMail';
import { enqueueMail } from '../../../functions/src/mail/enqueueMail';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const MAIL = { to: 'user@example.com', subject: 'Subject', text: 'Text' };

const sendMail = jest.fn();
const logger = { warn: jest.fn(), error: jest.fn() };
const exchange = setUpHostedExchange(() =>
  startHostedExchange({ mailTransport: { sendMail }, logger }),
);

beforeEach(() => {
  jest.resetAllMocks();
});

function storeMail(attemptCount = 0) {
  return exchange.setDocument('mailOutbox', {
    ...MAIL,
    id: 'mail1',
    createdAt: 0,
    nextAttemptAt: 0,
    attemptCount,
  });
}

it('sends a committed mail and removes it from the outbox', async () => {
  await runTransaction(exchange.dependencies, scope =>
    enqueueMail(scope, MAIL),
  );

  await deliverDueMail(exchange.dependencies);

  expect(sendMail).toHaveBeenCalledWith(expect.objectContaining(MAIL));
  expect(await exchange.readDocuments('mailOutbox')).toEqual([]);
});

it('stores no mail from a transaction that fails', async () => {
  const transaction = runTransaction(exchange.dependencies, scope => {
    enqueueMail(scope, MAIL);
    throw new Error('Rolled back');
  });

  await expect(transaction).rejects.toThrow('Rolled back');
  expect(await exchange.readDocuments('mailOutbox')).toEqual([]);
});

it('sends once when runs start together', async () => {
  await storeMail();

  await Promise.all([
    deliverDueMail(exchange.dependencies),
    deliverDueMail(exchange.dependencies),
  ]);

  expect(sendMail).toHaveBeenCalledTimes(1);
});

it('sends once when a run starts during a slow attempt', async () => {
  await storeMail();
  sendMail.mockImplementationOnce(() => {
    exchange.clock.advanceTime(9 * MINUTE_MS);
    return deliverDueMail(exchange.dependencies);
  });

  await deliverDueMail(exchange.dependencies);

  expect(sendMail).toHaveBeenCalledTimes(1);
});

describe('when the SMTP server refuses an attempt', () => {
  beforeEach(() => {
    sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
  });

  it.each([
    [3, 1],
    [4, 2],
  ])(
    '%i minutes after a third failure, sendMail has %i calls',
    async (minuteCount, expectedCallCount) => {
      await storeMail(2);
      await deliverDueMail(exchange.dependencies);

      exchange.clock.advanceTime(minuteCount * MINUTE_MS);
      await deliverDueMail(exchange.dependencies);

      expect(sendMail).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('drops the mail with a logged error after attempt 120', async () => {
    await storeMail(119);

    await deliverDueMail(exchange.dependencies);

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(await exchange.readDocuments('mailOutbox')).toEqual([]);
  });
});
