import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/Header';
import { LoadableContent } from '../../../components/LoadableContent';
import { ScrollScreen } from '../../../components/Screen';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { useCallQuery } from '../../../hooks/useCallQuery';
import { useAsset } from '../../../hooks/useMarketData';
import type { ScreenProps } from '../../../navigation/routes';
import { VerifiedScreen } from '../components/VerifiedScreen';
import { BankInstructions } from './BankInstructions';
import { CoinInstructions } from './CoinInstructions';
import { RecentDeposits } from './RecentDeposits';
import { ShareAddressButton } from './ShareAddressButton';

function DepositContent({ symbol, title }: { symbol: string; title: string }) {
  const asset = useAsset(symbol);
  const instructions = useCallQuery('getDepositInstructions', { symbol });
  const destination =
    instructions.data?.type === 'coin' ? instructions.data : undefined;
  const skeleton = <BlocksSkeleton height={360} />;
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={title}
          actions={
            asset &&
            destination && (
              <ShareAddressButton asset={asset} destination={destination} />
            )
          }
        />
      }
      onRefresh={instructions.reload}
    >
      <LoadableContent loadable={instructions} skeleton={skeleton}>
        {data => (
          <>
            {data.type === 'bank' && <BankInstructions {...data} />}
            {data.type === 'coin' &&
              (asset ? (
                <CoinInstructions asset={asset} destination={data} />
              ) : (
                skeleton
              ))}
            <RecentDeposits symbol={symbol} />
          </>
        )}
      </LoadableContent>
    </ScrollScreen>
  );
}

export function DepositInstructionsScreen({
  route,
}: ScreenProps<'DepositInstructions'>) {
  const { symbol } = route.params;
  const { t } = useTranslation();
  const title = t('transfers.deposit.title', { symbol });
  return (
    <VerifiedScreen title={title}>
      {() => <DepositContent symbol={symbol} title={title} />}
    </VerifiedScreen>
  );
}
