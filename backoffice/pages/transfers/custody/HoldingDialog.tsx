import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatAmount } from '../../../../domain/format/amounts';
import { KRW } from '../../../../domain/reference/types';
import type { AssetCustody } from '../../../../domain/transfers/custodyReport';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { TextField } from '../../../components/fields/TextFields';
import { Columns } from '../../../components/Layout';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { createAmountTextSchema } from '../formSchemas';

export function HoldingDialog({
  asset: { symbol, hot, cold },
  onClose,
}: {
  asset: AssetCustody;
  onClose(): void;
}) {
  const action = useStaffAction('recordHolding', 'Holdings recorded');
  const amountSchema = createAmountTextSchema(symbol);
  const form = useForm({
    resolver: zodResolver(z.object({ hot: amountSchema, cold: amountSchema })),
    defaultValues: { hot: formatAmount(hot), cold: formatAmount(cold) },
  });
  return (
    <FormDialog
      title={`Record ${symbol} holdings`}
      description="Enter the balances as they are now. No money moves."
      submitLabel="Record"
      form={form}
      onSubmit={amounts => action.mutateAsync({ symbol, ...amounts })}
      onClose={onClose}
    >
      <Columns>
        <TextField
          control={form.control}
          name="hot"
          label={symbol === KRW ? 'Bank balance' : 'Hot wallet'}
          inputMode="decimal"
        />
        {symbol !== KRW && (
          <TextField
            control={form.control}
            name="cold"
            label="Cold wallet"
            inputMode="decimal"
          />
        )}
      </Columns>
    </FormDialog>
  );
}
