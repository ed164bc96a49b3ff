import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCooldownEnd } from '../../../domain/fees/feePlanSwitch';
import { queryFeePlans } from '../../../domain/fees/queries';
import { SECOND_MS } from '../../../domain/time/duration';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Column, Divider } from '../../components/Layout';
import { LoadableContent } from '../../components/LoadableContent';
import { LoadErrorNotice } from '../../components/LoadErrorNotice';
import { ScrollScreen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { useIsSignedOut } from '../../hooks/useSession';
import { FeePlanCard } from './FeePlanCard';
import { FeeTerms } from './FeeTerms';
import { SavingHeadline } from './SavingHeadline';
import { SwitchPlanAction } from './SwitchPlanAction';
import { useCostPeriod } from './useCostPeriod';

export function FeePlanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedOut = useIsSignedOut();
  const now = useNow(10 * SECOND_MS);
  const user = useCurrentUser();
  const plans = useLiveQuery(queryFeePlans());
  const period = useCostPeriod(user.data, now);
  const [chosenPlanId, setChosenPlanId] = useState<string>();

  const findPlan = (planId: string | undefined) =>
    plans.data?.find(plan => plan.id === planId);
  const currentPlan = findPlan(user.data?.feePlanId);
  const selectedPlan = findPlan(chosenPlanId) ?? currentPlan;

  // The headline and the cards would move if the costs arrived after them.
  const isCostLoading = !isSignedOut && !period.days.data && !period.days.error;

  function renderAction() {
    if (isSignedOut) {
      return (
        <Button
          label={t('fees.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      );
    }
    return (
      user.data &&
      currentPlan &&
      selectedPlan && (
        <SwitchPlanAction
          currentPlan={currentPlan}
          selectedPlan={selectedPlan}
          cooldownEnd={findCooldownEnd(user.data, now)}
        />
      )
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('fees.title')} />}
      footer={renderAction()}
      onRefresh={period.days.reload}
    >
      <LoadableContent
        loadable={isCostLoading ? { ...plans, data: undefined } : plans}
        skeleton={<CardsSkeleton />}
      >
        {loadedPlans => (
          <>
            <LoadErrorNotice loadables={[user, period.days]} />
            <SavingHeadline plans={loadedPlans} period={period} />
            <Column role="radiogroup" gap={12}>
              {loadedPlans.map(plan => (
                <FeePlanCard
                  key={plan.id}
                  plan={plan}
                  period={period}
                  isCurrent={plan === currentPlan}
                  isSelected={plan === selectedPlan}
                  onSelect={() => setChosenPlanId(plan.id)}
                />
              ))}
            </Column>
            <AppText size={13} color="textMuted">
              {t('fees.switchNote')}
            </AppText>
            <Divider />
            <FeeTerms />
          </>
        )}
      </LoadableContent>
    </ScrollScreen>
  );
}
