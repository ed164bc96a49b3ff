import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CoinMark } from '../../../components/CoinMark';
import { HeroCard } from '../../../components/HeroCard';
import { Column } from '../../../components/Layout';
import { MenuGroup } from '../../../components/Menu';
import { PageHeading } from '../../../components/PageHeading';
import { FeePlanRow, SupportRow } from '../menuRows';

export function VisitorOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <Column gap={16}>
          <CoinMark size={44} />
          <PageHeading
            title={t('account.visitor.title')}
            message={t('account.visitor.message')}
          />
          <Column gap={8}>
            <Button
              label={t('common.signIn')}
              variant="accent"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              label={t('auth.createAccount')}
              variant="outline"
              onPress={() => navigation.navigate('SignUp')}
            />
          </Column>
        </Column>
      </HeroCard>
      <MenuGroup>
        <FeePlanRow />
        <SupportRow />
      </MenuGroup>
    </>
  );
}
