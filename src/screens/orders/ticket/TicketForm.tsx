import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountKeypad } from '../../../components/AmountKeypad';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PercentChips } from '../../../components/PercentChips';
import { SheetBody } from '../../../components/SheetPanel';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { TicketField } from './ticketDraft';
import { TicketFields } from './TicketFields';
import { TicketHeader } from './TicketHeader';
import { TicketHint } from './TicketHint';
import { TicketSummary } from './TicketSummary';
import { useFieldEditor } from './useFieldEditor';
import type { OrderForm } from './useOrderForm';
import { useTradingBlock } from './useTradingBlock';

const PERCENTAGES = [10, 25, 50, 100];

interface TicketFormProps {
  form: OrderForm;
  isSubmitting: boolean;
  error: unknown;
  onConfirm: () => void;
}

export function TicketForm({
  form,
  isSubmitting,
  error,
  onConfirm,
}: TicketFormProps) {
  const { t } = useTranslation();
  const editor = useFieldEditor(form);
  const block = useTradingBlock(form.context);
  // A short screen fits the keypad or the summary, so it shows them in turn.
  const isCompact = useIsCompactScreen();
  const [isReviewing, setIsReviewing] = useState(false);
  const isSummaryShown = !isCompact || isReviewing;
  // Missing funds are not the obstacle of someone who cannot trade yet.
  const problem =
    block && form.problem?.reason === 'insufficient_funds'
      ? undefined
      : form.problem;
  const isValid = form.terms !== undefined && !form.problem;

  function focusField(field: TicketField) {
    editor.focusField(field);
    setIsReviewing(false);
  }

  const submitButton = isSummaryShown ? (
    <Button
      variant={form.side}
      label={t(
        form.context.replacedOrder
          ? 'ticket.confirmAmend'
          : `ticket.confirm.${form.side}`,
      )}
      disabled={!isValid && !isSubmitting}
      isLoading={isSubmitting}
      onPress={onConfirm}
    />
  ) : (
    <Button
      label={t('ticket.review')}
      disabled={!isValid}
      onPress={() => setIsReviewing(true)}
    />
  );

  return (
    <SheetBody
      footer={
        <>
          {!isReviewing && (
            <AmountKeypad
              text={editor.activeText}
              maxDecimals={editor.maxDecimals}
              isTextSelected={editor.isTextSelected}
              disabled={isSubmitting}
              onChange={editor.enterText}
            />
          )}
          {isSummaryShown && <TicketSummary form={form} />}
          <ErrorNotice error={error} />
          {block && !isSubmitting ? <Notice {...block} /> : submitButton}
        </>
      }
    >
      <Column
        gap={isCompact ? 4 : 8}
        style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}
      >
        <TicketHeader form={form} />
        {/* While it is sent, the order's own lock would show as missing funds. */}
        <TicketFields
          form={form}
          editor={editor}
          problem={isSubmitting ? undefined : problem}
          isEditing={!isReviewing}
          onFocus={focusField}
        />
        <PercentChips
          percentages={PERCENTAGES}
          disabled={!form.limitPrice || form.availableAmount === '0'}
          onSelect={form.applyPercent}
        />
        {!problem && <TicketHint form={form} />}
      </Column>
    </SheetBody>
  );
}
