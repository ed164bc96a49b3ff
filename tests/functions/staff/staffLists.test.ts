import { createKycSubmission } from '../../../dev/kyc/createKycSubmission';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });
let staff: TestUser;
let user: TestUser;

// No test changes this data.
beforeAll(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser({ legalName: '견본 고객', frozenAt: 1 });
  await createKycSubmission(exchange.dependencies, user.userId);
  await createKycSubmission(exchange.dependencies, user.userId, {
    state: 'rejected',
  });
  await Promise.all(
    Array.from({ length: 27 }, (_, index) =>
      exchange.setDocument('auditLog', {
        id: `entry${index}`,
        category: index < 25 ? 'identity' : 'league',
        summary: 'Sample action',
        userId: index === 0 ? user.userId : undefined,
        createdAt: 1000,
      }),
    ),
  );
});

describe('listCustomers', () => {
  async function findUserIds(search: string) {
    const { items } = await staff.call('listCustomers', { search });
    return items.map(({ id }) => id);
  }

  it('matches the start of an e-mail address in any case', async () => {
    const search = ` ${user.email.slice(0, 15).toUpperCase()} `;

    expect(await findUserIds(search)).toEqual([user.userId]);
  });

  it('matches the start of a legal name', async () => {
    expect(await findUserIds('견본')).toEqual([user.userId]);
  });

  it('matches a user id', async () => {
    expect(await findUserIds(user.userId)).toEqual([user.userId]);
  });

  it('finds nothing for text with a path separator', async () => {
    expect(await findUserIds('users/../a')).toEqual([]);
  });

  it('lists only frozen accounts in the frozen group', async () => {
    const { items } = await staff.call('listCustomers', { group: 'frozen' });

    expect(items).toMatchObject([{ id: user.userId }]);
  });
});

describe('listAuditEntries', () => {
  it('returns entries with equal times once each across pages', async () => {
    const firstPage = await staff.call('listAuditEntries', {});
    const secondPage = await staff.call('listAuditEntries', {
      cursor: firstPage.nextCursor,
    });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toHaveLength(27);
    expect(new Set(ids).size).toBe(27);
  });

  it('has no cursor when a category fills exactly one page', async () => {
    const page = await staff.call('listAuditEntries', { category: 'identity' });

    expect(page.items).toHaveLength(25);
    expect(page.nextCursor).toBeUndefined();
  });

  it('filters by customer', async () => {
    const { items } = await staff.call('listAuditEntries', {
      userId: user.userId,
    });

    expect(items).toMatchObject([
      { id: 'entry0', customer: { email: user.email } },
    ]);
  });

  it('refuses an unknown cursor', async () => {
    await expect(
      staff.call('listAuditEntries', { cursor: 'unknown' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('getQueueCounts counts only what is waiting', async () => {
  expect(await staff.call('getQueueCounts', {})).toMatchObject({
    identity: 1,
    deletions: 0,
  });
});
