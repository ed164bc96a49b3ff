import { useTranslation } from 'react-i18next';
import { formatSignedAmount } from '../../../domain/format/amounts';
import { Decimal } from '../../../domain/money/decimal';
import { calculateOffsetPrice } from '../../../domain/priceAlerts/alertDraft';
import type { Market } from '../../../domain/reference/types';
import { AmountKeypad } from '../../components/AmountKeypad';
import { Button } from '../../components/Button';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SheetBody } from '../../components/SheetPanel';
import { showToast } from '../../components/ToastHost';
import { translateErrorCode } from '../../i18n/translateError';
import { AlertPriceDisplay } from './AlertPriceDisplay';
import { usePriceAlertForm } from './usePriceAlertForm';

const OFFSET_PERCENTAGES = [-10, -5, 5, 10];

interface PriceAlertFormProps {
  market: Market;
  onCreated: () => void;
  onShowList: () => void;
}

export function PriceAlertForm({
  market,
  onCreated,
  onShowList,
}: PriceAlertFormProps) {
  const { t } = useTranslation();
  const form = usePriceAlertForm(market.id, ({ direction, price }) => {
    showToast({
      title: t('priceAlerts.created'),
      message: t(`priceAlerts.createdMessages.${direction}`, {
        symbol: market.base,
        price,
      }),
    });
    onCreated();
  });
  const { text, changeText, lastPrice } = form;
  const maxDecimals = new Decimal(market.tickSize).decimalPlaces();

  return (
    <SheetBody
      footer={
        <Row gap={12}>
          <Button
            fill
            variant="secondary"
            label={t('priceAlerts.showList')}
            onPress={onShowList}
          />
          <Button
            fill
            label={t('priceAlerts.create')}
            disabled={!form.condition}
            isLoading={form.isSubmitting}
            onPress={form.submitAlert}
          />
        </Row>
      }
    >
      {/* Above the keypad, which then stays in position as the sheet grows. */}
      <ErrorNotice error={form.error} />
      {form.pasteError && (
        <Notice tone="error" message={translateErrorCode(t, form.pasteError)} />
      )}
      <AlertPriceDisplay form={form} market={market} />
      {lastPrice !== undefined && (
        <Row gap={8}>
          {OFFSET_PERCENTAGES.map(offsetPct => (
            <ChoiceChip
              key={offsetPct}
              fill
              label={`${formatSignedAmount(String(offsetPct))}%`}
              onPress={() =>
                changeText(calculateOffsetPrice(lastPrice, offsetPct, market))
              }
            />
          ))}
        </Row>
      )}
      <AmountKeypad
        text={text}
        maxDecimals={maxDecimals}
        disabled={form.isSubmitting}
        onChange={changeText}
      />
    </SheetBody>
  );
}
