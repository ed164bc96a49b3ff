import { Page } from '../../../components/Page';
import { Tabs } from '../../../components/Tabs';
import { useUrlChoice } from '../../../hooks/useUrlChoice';
import { PausedAssetNotice } from '../PausedAssetNotice';
import { PayoutTable } from './PayoutTable';

const VIEW_CHOICES = [
  { value: 'open', label: 'To send' },
  { value: 'finished', label: 'Finished' },
] as const;

export function PayoutQueuePage() {
  const view = useUrlChoice('view', VIEW_CHOICES);
  return (
    <Page
      title="Payouts"
      description="Claim a payout before you send it, so that nobody else pays it too. Then record the result."
    >
      <PausedAssetNotice />
      <Tabs label="Status" {...view} />
      <PayoutTable view={view.value} />
    </Page>
  );
}
