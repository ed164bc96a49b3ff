import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import { ORDER_TYPES } from '../../../../domain/trading/types';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { OptionSheet } from '../../../components/OptionSheet';
import { PillSwitch } from '../../../components/PillSwitch';
import { TextButton } from '../../../components/TextButton';
import { useUserId } from '../../../hooks/useSession';
import { size } from '../../../theme/tokens';
import type { OrderForm } from './useOrderForm';

/** The side, the order type and the funds that the order can use. */
export function TicketHeader({ form }: { form: OrderForm }) {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== undefined;
  const [isTypeOpen, setIsTypeOpen] = useState(false);
  const { market, replacedOrder } = form.context;
  const typeName = t(`orders.types.${form.orderType}`);

  return (
    <Column>
      {replacedOrder ? (
        <AppText role="heading" size={18} weight={700}>
          {t(`ticket.amendTitle.${form.side}`, { symbol: market.base })}
        </AppText>
      ) : (
        <PillSwitch
          variant={form.side}
          options={(['buy', 'sell'] as const).map(value => ({
            value,
            label: t(`ticket.sides.${value}`, { symbol: market.base }),
          }))}
          value={form.side}
          onChange={form.selectSide}
        />
      )}
      <Row
        gap={8}
        justify="space-between"
        style={{ minHeight: size.touchTarget, marginBottom: -4 }}
      >
        {replacedOrder ? (
          <AppText weight={600}>{typeName}</AppText>
        ) : (
          <TextButton
            label={typeName}
            accessibilityLabel={`${t('ticket.orderType')}, ${typeName}`}
            trailingIcon="menu-down"
            onPress={() => setIsTypeOpen(true)}
          />
        )}
        {isSignedIn && (
          <AppText color="textMuted" align="right">
            {`${t('ticket.available')} `}
            <AppText weight={600}>
              {formatAssetAmount(form.availableAmount, form.fundsSymbol)}
            </AppText>
          </AppText>
        )}
      </Row>
      <OptionSheet
        isOpen={isTypeOpen}
        title={t('ticket.orderType')}
        options={ORDER_TYPES.map(value => ({
          value,
          label: t(`orders.types.${value}`),
          description: t(`ticket.typeDescriptions.${value}`),
        }))}
        value={form.orderType}
        onChange={form.selectOrderType}
        onClose={() => setIsTypeOpen(false)}
      />
    </Column>
  );
}
