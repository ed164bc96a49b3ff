import { installSupportContacts } from '../../../functions/src/setup/installReferenceData';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
});

describe('setHoliday', () => {
  beforeEach(() =>
    exchange.setDocument('holidays', { id: 'kr', dates: ['2029-03-01'] }),
  );

  it.each([
    ['adds a date in order', '2029-01-01', true, ['2029-01-01', '2029-03-01']],
    ['adds no date twice', '2029-03-01', true, ['2029-03-01']],
    ['removes a date', '2029-03-01', false, []],
  ])('%s', async (_, date, isHoliday, expectedDates) => {
    await staff.call('setHoliday', { date, isHoliday });

    const holidays = await exchange.readDocument('holidays', 'kr');
    expect(holidays?.dates).toEqual(expectedDates);
  });
});

describe('saveSupportContacts', () => {
  const email = 'help@example.com';

  it('omits a blank field', async () => {
    await staff.call('saveSupportContacts', { email, phone: ' ' });

    expect(await exchange.readDocument('supportContacts', 'kr')).toEqual({
      id: 'kr',
      email,
    });
  });

  it.each([
    ['support_email_invalid', { email: 'help' }],
    ['support_phone_invalid', { email, phone: 'call us' }],
  ])('refuses with %s', async (code, request) => {
    await expect(
      staff.call('saveSupportContacts', request),
    ).rejects.toMatchObject({ code });
  });

  it('is not undone by another installation', async () => {
    await staff.call('saveSupportContacts', { email });

    await installSupportContacts(
      exchange.dependencies.firestore,
      'initial@example.com',
    );

    const contacts = await exchange.readDocument('supportContacts', 'kr');
    expect(contacts?.email).toBe(email);
  });
});
