import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmountInput } from '../../../../domain/money/amountInput';
import { useServices } from '../../../hooks/useServices';
import { translateErrorCode } from '../../../i18n/translateError';
import {
  getFieldDecimals,
  getFieldSymbol,
  type TicketField,
} from './ticketDraft';
import type { OrderForm } from './useOrderForm';

export type FieldEditor = ReturnType<typeof useFieldEditor>;

/** Sends keypad and clipboard input to the ticket's active field. */
export function useFieldEditor({
  context: { market },
  fields,
  texts,
  setText,
}: OrderForm) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [focusedField, setFocusedField] = useState<TicketField>('qty');
  const [typedText, setTypedText] = useState<string>();
  const [pasteError, setPasteError] = useState<string>();

  const activeField = fields.includes(focusedField) ? focusedField : 'qty';
  const activeText = texts[activeField] ?? '';
  const maxDecimals = getFieldDecimals(activeField, market);
  // Text that was not just typed is selected, so the next digit replaces it.
  const isTextSelected = activeText !== '' && activeText !== typedText;

  function focusField(field: TicketField) {
    setFocusedField(field);
    setTypedText(undefined);
    setPasteError(undefined);
  }

  function enterText(text: string) {
    setText(activeField, text);
    setTypedText(text);
    setPasteError(undefined);
  }

  async function pasteInto(field: TicketField) {
    const { amount, error } = parseAmountInput(
      await clipboard.getText(),
      getFieldSymbol(field, market),
    );
    focusField(field);
    if (error) {
      setPasteError(
        error === 'amount_required'
          ? t('ticket.clipboardEmpty')
          : translateErrorCode(t, error),
      );
    } else if (field === 'total' && amount.includes('.')) {
      setPasteError(t('ticket.wholeWonRequired'));
    } else {
      setText(field, amount);
    }
  }

  return {
    activeField,
    activeText,
    maxDecimals,
    isTextSelected,
    pasteError,
    focusField,
    enterText,
    pasteInto,
  };
}
