import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { WithdrawalQuote } from '../../../../domain/transfers/types';
import {
  useCallMutation,
  useIdempotentMutation,
} from '../../../hooks/useCallMutation';
import type { WithdrawalDraft } from './withdrawalSchema';

export interface QuotedWithdrawal {
  draft: WithdrawalDraft;
  quote: WithdrawalQuote;
}

/** Quotes a withdrawal, requests it with an MFA code, then opens its timeline. */
export function useWithdrawalSubmission() {
  const navigation = useNavigation();
  const quotation = useCallMutation('quoteWithdrawal');
  const request = useIdempotentMutation('requestWithdrawal');
  const [quoted, setQuoted] = useState<QuotedWithdrawal>();
  const transferId = request.data?.id;

  // Leaves in an effect, after the render that releases the input guard.
  useEffect(() => {
    if (transferId !== undefined) {
      navigation.dispatch(
        StackActions.replace('TransferDetail', { transferId }),
      );
    }
  }, [navigation, transferId]);

  return {
    quoted,
    isQuoting: quotation.isPending,
    quoteError: quotation.error,
    isRequested: transferId !== undefined,
    quoteWithdrawal: (draft: WithdrawalDraft) =>
      quotation.mutate(draft, {
        onSuccess: quote => setQuoted({ draft, quote }),
      }),
    discardQuote: () => setQuoted(undefined),
    async requestWithdrawal(mfaCode: string) {
      if (quoted) {
        await request.mutateAsync({
          ...quoted.draft,
          quotedFee: quoted.quote.fee,
          mfaCode,
        });
        setQuoted(undefined);
      }
    },
  };
}
