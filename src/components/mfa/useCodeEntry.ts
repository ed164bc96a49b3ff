import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MFA_CODE_LENGTH, mfaCodeSchema } from '../../../domain/auth/schemas';
import type { ErrorCode } from '../../../domain/contract';
import {
  RefusalError,
  toRefusalError,
} from '../../../domain/core/RefusalError';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { showToast } from '../ToastHost';

/** The server may not have seen the code, so it is kept for a retry. */
const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'no_response',
  'server_busy',
];

/** Collects a code, and submits it on its last digit. */
export function useCodeEntry(onSubmit: (code: string) => Promise<unknown>) {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState<RefusalError>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const submission = useMutation({
    mutationFn: (completeCode: string) => onSubmit(completeCode),
    onSuccess: () => haptics.playFeedback('success'),
    onError(error) {
      const nextRefusal = toRefusalError(error);
      haptics.playFeedback('error');
      if (!isMounted.current) {
        // The user closed the sheet before the answer came.
        showToast({ tone: 'error', title: translateError(t, nextRefusal) });
      }
      setRefusal(nextRefusal);
      if (!RETRYABLE_ERROR_CODES.includes(nextRefusal.code)) {
        setCode('');
      }
    },
  });

  function enterCode(nextCode: string) {
    setCode(nextCode.slice(0, MFA_CODE_LENGTH));
    if (nextCode.length === MFA_CODE_LENGTH) {
      setRefusal(undefined);
      submission.mutate(nextCode);
    }
  }

  async function pasteCode() {
    const pastedCode = mfaCodeSchema.safeParse(await clipboard.getText());
    if (pastedCode.success) {
      enterCode(pastedCode.data);
    } else {
      setRefusal(new RefusalError('mfa_code_malformed'));
    }
  }

  return {
    code,
    refusal,
    isSubmitting: submission.isPending,
    canRetry: refusal !== undefined && code.length === MFA_CODE_LENGTH,
    enterCode,
    pasteCode,
  };
}
