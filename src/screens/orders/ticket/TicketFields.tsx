import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import { calculateMinQty } from '../../../../domain/trading/ticket/ticketSizes';
import { ErrorText } from '../../../components/ErrorText';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Layout';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { AmountField } from './AmountField';
import { describeTicketProblem } from './describeTicketProblem';
import type { TicketProblem } from './findTicketProblem';
import { getFieldSymbol, isSizeField, type TicketField } from './ticketDraft';
import type { FieldEditor } from './useFieldEditor';
import type { OrderForm } from './useOrderForm';

const STEP_ICONS = { down: 'minus', up: 'plus' } as const;

/** The window width, at font scale 1, that fits a label beside its amount. */
const MIN_INLINE_WIDTHS = { shortLabels: 320, longLabels: 360 };

function MinimumQtyButton({ form }: { form: OrderForm }) {
  const { t } = useTranslation();
  const { market } = form.context;
  const lowestPrice = form.terms?.stopLimitPrice ?? form.limitPrice;
  if (!lowestPrice) {
    return null;
  }
  const qty = calculateMinQty(lowestPrice, market);
  return (
    <TextButton
      size={13}
      label={t('ticket.useMinimum', {
        qty: formatAssetAmount(qty, market.base),
      })}
      onPress={() => form.setText('qty', qty)}
    />
  );
}

interface TicketFieldsProps {
  form: OrderForm;
  editor: FieldEditor;
  problem: TicketProblem | undefined;
  isEditing: boolean;
  onFocus: (field: TicketField) => void;
}

export function TicketFields({
  form,
  editor,
  problem,
  isEditing,
  onFocus,
}: TicketFieldsProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isOco = form.orderType === 'oco';
  const isLabelInline =
    width / fontScale >=
    MIN_INLINE_WIDTHS[isOco ? 'longLabels' : 'shortLabels'];

  function getLabel(field: TicketField) {
    const isTakeProfit = field === 'price' && isOco;
    return t(`ticket.fields.${isTakeProfit ? 'takeProfitPrice' : field}`);
  }

  function getErrorMessage(field: TicketField) {
    if (field === editor.activeField && editor.pasteError) {
      return editor.pasteError;
    }
    return problem?.field === field
      ? describeTicketProblem(t, problem, form)
      : undefined;
  }

  return form.fields.map(field => {
    const label = getLabel(field);
    const errorMessage = getErrorMessage(field);
    return (
      <Fragment key={field}>
        <AmountField
          label={label}
          isLabelInline={isLabelInline}
          text={form.texts[field] ?? ''}
          symbol={getFieldSymbol(field, form.context.market)}
          isActive={isEditing && field === editor.activeField}
          isTextSelected={editor.isTextSelected}
          isInvalid={errorMessage !== undefined}
          onFocus={() => onFocus(field)}
          onPaste={() => editor.pasteInto(field)}
        >
          {!isSizeField(field) &&
            (['down', 'up'] as const).map(direction => (
              <Touchable
                key={direction}
                aria-label={t(`ticket.step.${direction}`, { label })}
                hitSlop={3}
                onPress={() => form.stepField(field, direction)}
                style={styles.stepper}
              >
                <IconDisc
                  name={STEP_ICONS[direction]}
                  size={34}
                  shape="square"
                />
              </Touchable>
            ))}
        </AmountField>
        {errorMessage !== undefined && (
          <Row gap={8} justify="space-between" style={styles.message}>
            <ErrorText>{errorMessage}</ErrorText>
            {problem?.reason === 'order_below_minimum' &&
              !editor.pasteError && (
                <Row style={styles.minimumButton}>
                  <MinimumQtyButton form={form} />
                </Row>
              )}
          </Row>
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  stepper: { padding: 2 },
  message: { paddingHorizontal: 4 },
  minimumButton: { marginVertical: -8 },
});
