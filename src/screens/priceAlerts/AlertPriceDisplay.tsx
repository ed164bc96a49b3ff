import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatPrice,
  formatSignedPercent,
  groupDigits,
} from '../../../domain/format/amounts';
import { KRW, type Market } from '../../../domain/reference/types';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { getChangeColor } from '../../theme/theme';
import type { PriceAlertFormState } from './usePriceAlertForm';

/** The alert as a sentence, with its distance from the live price. */
export function AlertPriceDisplay({
  form,
  market,
}: {
  form: PriceAlertFormState;
  market: Market;
}) {
  const { t } = useTranslation();
  const { text, condition, lastPrice, isLastPrice, distancePct } = form;
  const prompt =
    condition?.direction ?? (isLastPrice ? 'atLastPrice' : 'empty');
  return (
    <Touchable
      aria-live="polite"
      accessibilityHint={t('ticket.pasteHint')}
      onLongPress={form.pasteText}
      style={styles.display}
    >
      <AppText color="textMuted" align="center">
        {t(`priceAlerts.prompts.${prompt}`, { symbol: market.base })}
      </AppText>
      <AppText
        size={32}
        weight={700}
        color={text === '' ? 'textMuted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {groupDigits(text || '0')}
        <AppText size={16} weight={500} color="textMuted">{` ${KRW}`}</AppText>
      </AppText>
      <AppText size={13} color="textMuted">
        {lastPrice === undefined
          ? t('priceAlerts.noLastPrice')
          : t('priceAlerts.lastPrice', {
              price: formatPrice(lastPrice, market.tickSize),
            })}
        {distancePct !== undefined && (
          <AppText size={13} weight={600} color={getChangeColor(distancePct)}>
            {`  ${formatSignedPercent(distancePct)}`}
          </AppText>
        )}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ display: { alignItems: 'center', gap: 2 } });
