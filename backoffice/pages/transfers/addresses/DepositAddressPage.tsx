import { Page } from '../../../components/Page';
import { QueryContent } from '../../../components/QueryContent';
import { SplitLayout } from '../../../components/Layout';
import { useStaffQuery } from '../../../hooks/useStaffQuery';
import { AddressPoolTable } from './AddressPoolTable';
import { ReceivingAccountCard } from './ReceivingAccountCard';

export function DepositAddressPage() {
  const query = useStaffQuery('getDepositSetup', {});
  return (
    <Page
      title="Deposit addresses"
      description="Where customers send money. Each new address or account is also mailed to the alert address."
    >
      <QueryContent query={query}>
        {({ pools, receivingAccount }) => (
          <SplitLayout
            aside={<ReceivingAccountCard account={receivingAccount} />}
          >
            <AddressPoolTable pools={pools} />
          </SplitLayout>
        )}
      </QueryContent>
    </Page>
  );
}
