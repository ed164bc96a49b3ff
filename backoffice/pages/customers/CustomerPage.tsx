import type { SignInStatus } from '../../../domain/staff/types';
import { DetailPage } from '../../components/DetailPage';
import { SplitLayout } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { CopyableText } from '../../components/TextValues';
import { useIsOwnAccount } from '../../hooks/useSignedInStaff';
import { useStaffQuery } from '../../hooks/useStaffQuery';
import { CustomerActions } from './CustomerActions';
import { CustomerChips } from './CustomerChips';
import { CustomerFacts } from './CustomerFacts';
import { CustomerRecords } from './CustomerRecords';

const PARENT_PAGE = { label: 'Customers', path: '/customers' };

function SignInWarning({ signIn }: { signIn: SignInStatus }) {
  if (signIn.state === 'intact') {
    return null;
  }
  const problem =
    signIn.state === 'email_changed'
      ? `The sign-in e-mail was changed to ${signIn.authEmail ?? 'no address'}.`
      : `The sign-in was ${signIn.state}.`;
  return (
    <Notice tone="warning">
      <strong>{problem}</strong> Funds and records are unaffected. Recover
      sign-in gives the account back to its owner.
    </Notice>
  );
}

export function CustomerPage({ id }: { id: string }) {
  const query = useStaffQuery('getCustomer', { userId: id });
  const isOwnAccount = useIsOwnAccount(id);
  return (
    <DetailPage query={query} fallbackTitle="Customer" parent={PARENT_PAGE}>
      {profile => (
        <Page
          title={profile.user.legalName ?? profile.user.email}
          parent={PARENT_PAGE}
          description={<CopyableText label="user ID" text={id} />}
          status={<CustomerChips user={profile.user} />}
          actions={!isOwnAccount && <CustomerActions user={profile.user} />}
        >
          {isOwnAccount && (
            <Notice tone="info">
              This is your own account, so only a colleague can act on it.
            </Notice>
          )}
          <SignInWarning signIn={profile.signIn} />
          <SplitLayout aside={<CustomerFacts {...profile} />}>
            <CustomerRecords {...profile} />
          </SplitLayout>
        </Page>
      )}
    </DetailPage>
  );
}
