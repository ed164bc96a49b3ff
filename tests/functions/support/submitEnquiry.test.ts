import { DAY_MS } from '../../../domain/time/duration';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { uploadPhoto } from '../../support/uploadPhoto';
import { sendEnquiry } from '../../support/sendEnquiry';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

it('stores an enquiry as open', async () => {
  await sendEnquiry(user, { subject: ' Missing deposit ' });

  expect(await exchange.readDocuments('enquiries')).toMatchObject([
    { userId: user.userId, subject: 'Missing deposit', state: 'open' },
  ]);
});

it('accepts the longest subject and body', async () => {
  const fields = { subject: '가'.repeat(120), body: '나'.repeat(5000) };

  expect(await sendEnquiry(user, fields)).toMatchObject(fields);
});

it.each([
  ['enquiry_subject_required', { subject: '  ' }],
  ['enquiry_subject_too_long', { subject: 'a'.repeat(121) }],
  ['enquiry_body_required', { body: '\n' }],
  ['enquiry_body_too_long', { body: 'a'.repeat(5001) }],
])('refuses with %s', async (code, fields) => {
  await expect(sendEnquiry(user, fields)).rejects.toMatchObject({ code });
});

it('stores and mails a retried enquiry once', async () => {
  await sendEnquiry(user, { idempotencyKey: 'enquiry-key' });
  await sendEnquiry(user, { idempotencyKey: 'enquiry-key' });

  expect(await exchange.readDocuments('enquiries')).toHaveLength(1);
  expect(await exchange.readDocuments('mailOutbox')).toHaveLength(1);
});

it('refuses a repeated idempotency key with another body', async () => {
  await sendEnquiry(user, { idempotencyKey: 'enquiry-key' });

  await expect(
    sendEnquiry(user, { idempotencyKey: 'enquiry-key', body: 'Other' }),
  ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

it("refuses another user's screenshot", async () => {
  const attachmentRef = await uploadPhoto(
    await exchange.createUser(),
    'enquiry',
  );

  await expect(sendEnquiry(user, { attachmentRef })).rejects.toMatchObject({
    code: 'photo_not_found',
  });
});

describe('after 19 enquiries in a day', () => {
  beforeEach(async () => {
    const enquiry = await sendEnquiry(user);
    await Promise.all(
      Array.from({ length: 18 }, (_, index) =>
        exchange.setDocument('enquiries', { ...enquiry, id: `copy${index}` }),
      ),
    );
  });

  it('accepts the 20th and refuses the 21st', async () => {
    await sendEnquiry(user);

    await expect(sendEnquiry(user)).rejects.toMatchObject({
      code: 'enquiry_daily_limit',
    });
  });

  it('accepts only one of two concurrent enquiries', async () => {
    await Promise.allSettled([sendEnquiry(user), sendEnquiry(user)]);

    expect(await exchange.readDocuments('enquiries')).toHaveLength(20);
  });

  it('accepts the 21st after 24 hours', async () => {
    await sendEnquiry(user);
    exchange.clock.advanceTime(DAY_MS);

    expect(await sendEnquiry(user)).toMatchObject({ state: 'open' });
  });
});
