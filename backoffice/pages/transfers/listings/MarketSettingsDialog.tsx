import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { formatAmount } from '../../../../domain/format/amounts';
import { KRW, type Market } from '../../../../domain/reference/types';
import { marketSettingsSchema } from '../../../../domain/transfers/staffSchemas';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { TextField } from '../../../components/fields/TextFields';
import { Columns } from '../../../components/Layout';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { createAmountTextSchema } from '../formSchemas';

const { tickSize, minOrderKrw } = marketSettingsSchema.shape;

const formSchema = marketSettingsSchema.extend({
  tickSize: createAmountTextSchema(KRW).pipe(tickSize),
  minOrderKrw: createAmountTextSchema(KRW).pipe(minOrderKrw),
});

export function MarketSettingsDialog({
  market,
  onClose,
}: {
  market: Market;
  onClose(): void;
}) {
  const action = useStaffAction('updateMarketSettings', 'Market saved');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      marketId: market.id,
      tickSize: formatAmount(market.tickSize),
      minOrderKrw: formatAmount(market.minOrderKrw),
    },
  });
  return (
    <FormDialog
      title={`Edit ${market.base}/${market.quote}`}
      description="Applies to orders placed from now on."
      submitLabel="Save"
      form={form}
      onSubmit={action.mutateAsync}
      onClose={onClose}
    >
      <Columns>
        <TextField
          control={form.control}
          name="tickSize"
          label="Tick size (KRW)"
          inputMode="decimal"
        />
        <TextField
          control={form.control}
          name="minOrderKrw"
          label="Minimum order (KRW)"
          inputMode="numeric"
        />
      </Columns>
    </FormDialog>
  );
}
