import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { uploadPhoto } from '../../support/uploadPhoto';
import { sendEnquiry } from '../../support/sendEnquiry';

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;
let user: TestUser;
let enquiryId: string;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser();
  enquiryId = (await sendEnquiry(user)).id;
});

const answerEnquiry = (reply = 'It is credited now.') =>
  staff.call('answerEnquiry', { enquiryId, reply });

const readMailToUser = () =>
  exchange.readDocuments('mailOutbox', ['to', '==', user.email]);

it('lists open enquiries oldest first', async () => {
  const secondEnquiry = await sendEnquiry(user);

  const { items } = await staff.call('listEnquiries', { state: 'open' });

  expect(items.map(item => item.id)).toEqual([enquiryId, secondEnquiry.id]);
});

it('stores a reply and marks the enquiry as answered', async () => {
  await answerEnquiry();

  expect(await exchange.readDocument('enquiries', enquiryId)).toMatchObject({
    state: 'answered',
    reply: 'It is credited now.',
  });
});

it("adds a reply to the user's inbox", async () => {
  await answerEnquiry();

  expect(await exchange.readDocuments('notifications')).toMatchObject([
    { userId: user.userId, event: { type: 'enquiry_reply', enquiryId } },
  ]);
});

it("mails a reply in the user's language", async () => {
  const { userId } = user;
  await exchange.setDocument('preferences', {
    id: userId,
    userId,
    language: 'en',
  });

  await answerEnquiry();

  expect(await readMailToUser()).toMatchObject([
    { subject: '[Naru] Reply to your enquiry: Missing deposit' },
  ]);
});

it('mails a retried reply once', async () => {
  await answerEnquiry();
  await answerEnquiry();

  expect(await readMailToUser()).toHaveLength(1);
});

it('refuses to replace a reply', async () => {
  await answerEnquiry();

  await expect(answerEnquiry('Another reply')).rejects.toMatchObject({
    code: 'already_decided',
  });
});

it('keeps the reply when it closes an enquiry', async () => {
  await answerEnquiry();

  expect(await staff.call('closeEnquiry', { enquiryId })).toMatchObject({
    state: 'closed',
    reply: 'It is credited now.',
  });
});

it("refuses a reply to the staff member's own enquiry", async () => {
  const ownEnquiry = await sendEnquiry(staff);

  await expect(
    staff.call('answerEnquiry', { enquiryId: ownEnquiry.id, reply: 'Done' }),
  ).rejects.toMatchObject({ code: 'own_account' });
});

it('gives staff a URL that serves the screenshot', async () => {
  const attachmentRef = await uploadPhoto(user, 'enquiry');
  const { id } = await sendEnquiry(user, { attachmentRef });

  const { url } = await staff.call('getEnquiryAttachmentUrl', {
    enquiryId: id,
  });

  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
});
