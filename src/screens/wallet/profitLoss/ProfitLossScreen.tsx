import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/Header';
import { LoadableContent } from '../../../components/LoadableContent';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { ScrollScreen } from '../../../components/Screen';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { StaleBanner } from '../../../components/StaleBanner';
import { useBalances } from '../../../hooks/useBalances';
import { HideBalancesButton } from '../components/HideBalancesButton';
import { SignedInScreen } from '../components/SignedInScreen';
import { AllocationSection } from './AllocationSection';
import { RealisedPnlSection } from './RealisedPnlSection';
import { ValueHistorySection } from './ValueHistorySection';

export function ProfitLossScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balances = useBalances();
  const title = t('wallet.profitLoss.title');
  return (
    <SignedInScreen title={title}>
      {() => (
        <ScrollScreen
          gap={24}
          header={
            <StackHeader title={title} actions={<HideBalancesButton />} />
          }
          onRefresh={balances.reload}
        >
          <LoadableContent
            loadable={balances}
            skeleton={<BlocksSkeleton blockCount={3} height={200} />}
          >
            {holdings => (
              <>
                <StaleBanner />
                <ValueHistorySection holdings={holdings} />
                <AllocationSection holdings={holdings} />
                <RealisedPnlSection />
                <MenuGroup>
                  <MenuRow
                    icon="file-document-outline"
                    title={t('wallet.statements.title')}
                    subtitle={t('wallet.statements.subtitle')}
                    onPress={() => navigation.navigate('Statements')}
                  />
                </MenuGroup>
              </>
            )}
          </LoadableContent>
        </ScrollScreen>
      )}
    </SignedInScreen>
  );
}
