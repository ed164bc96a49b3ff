import { setStaffRole } from '../../../functions/src/staff/setStaffRole';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';

const exchange = setUpHostedExchange(startHostedExchange);

it('lets the account call staff functions', async () => {
  const user = await exchange.createUser();

  await setStaffRole(exchange.dependencies, user.email, true);

  expect(await user.call('getSignedInStaff', {})).toMatchObject({
    role: 'staff',
  });
});

it('removes access from an open session', async () => {
  const staff = await exchange.createUser({ role: 'staff' });

  await setStaffRole(exchange.dependencies, staff.email, false);

  await expect(staff.call('getSignedInStaff', {})).rejects.toMatchObject({
    code: 'staff_role_required',
  });
});

it('is logged', async () => {
  const { userId, email } = await exchange.createUser();

  await setStaffRole(exchange.dependencies, email, true);

  expect(await exchange.readDocuments('auditLog')).toMatchObject([
    { summary: 'Granted the staff role', userId },
  ]);
});

it('fails for an account without MFA', async () => {
  const { email } = await exchange.createUser({ mfaEnabled: false });

  await expect(
    setStaffRole(exchange.dependencies, email, true),
  ).rejects.toThrow('has not set up MFA');
});

it('fails for an Auth user that only changed its address to the given one', async () => {
  const { userId, email } = await exchange.createUser();
  await exchange.dependencies.auth.updateUser(userId, {
    email: `colleague-${email}`,
  });

  await expect(
    setStaffRole(exchange.dependencies, `colleague-${email}`, true),
  ).rejects.toThrow('No account has signed up');
});
