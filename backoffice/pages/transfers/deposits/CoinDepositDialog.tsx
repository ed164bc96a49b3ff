import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import type { Asset } from '../../../../domain/reference/types';
import { coinDepositSchema } from '../../../../domain/transfers/depositReport';
import { depositCreditSchema } from '../../../../domain/transfers/staffSchemas';
import { SelectField } from '../../../components/fields/ChoiceFields';
import { CustomerField } from '../../../components/fields/CustomerField';
import { TextField } from '../../../components/fields/TextFields';
import { Columns } from '../../../components/Layout';
import {
  createAddressTextSchema,
  createAmountTextSchema,
  integerTextSchema,
} from '../formSchemas';
import {
  CreditProposalDialog,
  EVIDENCE_FIELD_PROPS,
} from './CreditProposalDialog';

function createFormSchema(coins: Asset[], symbol: string) {
  const network = coins.find(coin => coin.symbol === symbol)?.network;
  const { amount, outputIndex } = coinDepositSchema.shape;
  return depositCreditSchema.extend({
    deposit: coinDepositSchema.extend({
      amount: createAmountTextSchema(symbol).pipe(amount),
      outputIndex: integerTextSchema.pipe(outputIndex),
      address: createAddressTextSchema(network),
    }),
  });
}

type FormSchema = ReturnType<typeof createFormSchema>;

export function CoinDepositDialog({
  coins,
  onClose,
}: {
  coins: Asset[];
  onClose(): void;
}) {
  const form = useForm<z.input<FormSchema>, unknown, z.output<FormSchema>>({
    resolver: (values, context, options) =>
      zodResolver(createFormSchema(coins, values.deposit.symbol))(
        values,
        context,
        options,
      ),
    defaultValues: {
      userId: '',
      deposit: {
        type: 'coin_deposit',
        symbol: 'BTC',
        amount: '',
        txHash: '',
        outputIndex: '',
        address: '',
        memo: '',
      },
      note: '',
    },
  });
  const { control } = form;
  const symbol = form.watch('deposit.symbol');
  return (
    <CreditProposalDialog
      title="Enter a coin deposit"
      description="Copy it from a block explorer once it has enough confirmations."
      form={form}
      onClose={onClose}
    >
      <CustomerField control={control} name="userId" label="Customer" />
      <Columns>
        <SelectField
          control={control}
          name="deposit.symbol"
          label="Coin"
          choices={coins.map(coin => ({
            value: coin.symbol,
            label: `${coin.symbol} · ${coin.name}`,
          }))}
        />
        <TextField
          control={control}
          name="deposit.amount"
          label={`Amount (${symbol})`}
          inputMode="decimal"
        />
      </Columns>
      <TextField
        control={control}
        name="deposit.txHash"
        label="Transaction hash"
        spellCheck={false}
      />
      <TextField
        control={control}
        name="deposit.address"
        label="Receiving address"
        spellCheck={false}
      />
      <Columns>
        <TextField
          control={control}
          name="deposit.outputIndex"
          label="Output index"
          hint="0 if there is one payment."
          inputMode="numeric"
        />
        {coins.some(coin => coin.symbol === symbol && coin.needsMemo) && (
          <TextField
            control={control}
            name="deposit.memo"
            label="Memo"
            hint="Empty if it had none."
          />
        )}
      </Columns>
      <TextField control={control} {...EVIDENCE_FIELD_PROPS} />
    </CreditProposalDialog>
  );
}
