import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { formatAmount } from '../../../../domain/format/amounts';
import type { DecimalString } from '../../../../domain/money/decimal';
import type { Asset } from '../../../../domain/reference/types';
import type { WithdrawalStatus } from '../../../../domain/transfers/types';
import { calculateMaxWithdrawal } from '../../../../domain/transfers/withdrawalAmount';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { Screen } from '../../../components/Screen';
import { UnsavedInputGuard } from '../../../components/UnsavedInputGuard';
import {
  toDestinationValues,
  type SavedDestination,
} from '../destination/destinationForm';
import { AmountFields } from './AmountFields';
import { DestinationFields } from './DestinationFields';
import { KeypadScrollView } from './KeypadScrollView';
import { useWithdrawalBlock } from './useWithdrawalBlock';
import { useWithdrawalSubmission } from './useWithdrawalSubmission';
import { WithdrawalAction } from './WithdrawalAction';
import { WithdrawalKeypad } from './WithdrawalKeypad';
import { WithdrawalLimits } from './WithdrawalLimits';
import { createWithdrawalSchema } from './withdrawalSchema';
import { WithdrawalSummary } from './WithdrawalSummary';

interface WithdrawalFormProps {
  header: ReactNode;
  user: User;
  asset: Asset;
  available: DecimalString;
  status: WithdrawalStatus;
  initialDestination?: SavedDestination;
}

export function WithdrawalForm({
  header,
  user,
  asset,
  available,
  status,
  initialDestination,
}: WithdrawalFormProps) {
  const { t } = useTranslation();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const submission = useWithdrawalSubmission();
  const block = useWithdrawalBlock(user, status);
  const maxAmount = calculateMaxWithdrawal(asset, available);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createWithdrawalSchema(asset, available)),
    defaultValues: { ...toDestinationValues(initialDestination), amount: '' },
  });

  function fillAmount(amount: DecimalString) {
    form.setValue('amount', formatAmount(amount), { shouldValidate: true });
  }

  const footer = (
    <>
      {isKeypadOpen && <WithdrawalKeypad asset={asset} />}
      <WithdrawalAction
        asset={asset}
        maxAmount={maxAmount}
        block={block}
        error={submission.quoteError}
        isLoading={submission.isQuoting}
        onContinue={() => {
          setIsKeypadOpen(false);
          void form.handleSubmit(submission.quoteWithdrawal)();
        }}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer} hasFooterDivider>
        <KeypadScrollView
          isKeypadOpen={isKeypadOpen}
          onCloseKeypad={() => setIsKeypadOpen(false)}
          keypadFields={
            <AmountFields
              asset={asset}
              maxAmount={maxAmount}
              onOpenKeypad={() => setIsKeypadOpen(true)}
            />
          }
        >
          <WithdrawalLimits
            symbol={asset.symbol}
            maxAmount={block ? '0' : maxAmount}
            reviewAllowanceKrw={status.reviewAllowanceKrw}
          />

          <DestinationFields
            asset={asset}
            bankAccount={user.bankAccount}
            onAmountRequest={fillAmount}
          />
        </KeypadScrollView>
        <MfaCodeSheet
          isOpen={submission.quoted !== undefined}
          title={t('transfers.withdrawal.confirmTitle')}
          onSubmit={submission.requestWithdrawal}
          onClose={submission.discardQuote}
        >
          {submission.quoted && (
            <WithdrawalSummary
              {...submission.quoted}
              asset={asset}
              bankAccount={user.bankAccount}
            />
          )}
        </MfaCodeSheet>
        <UnsavedInputGuard
          hasUnsavedInput={form.formState.isDirty && !submission.isRequested}
        />
      </Screen>
    </FormProvider>
  );
}
