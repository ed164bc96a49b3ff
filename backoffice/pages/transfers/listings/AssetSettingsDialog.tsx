import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { formatAmount } from '../../../../domain/format/amounts';
import { KRW, type Asset } from '../../../../domain/reference/types';
import { assetSettingsSchema } from '../../../../domain/transfers/staffSchemas';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { TextField } from '../../../components/fields/TextFields';
import { Columns } from '../../../components/Layout';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { createAmountTextSchema, integerTextSchema } from '../formSchemas';

function createFormSchema(symbol: string) {
  const { minWithdraw, withdrawFee, requiredConfirmations } =
    assetSettingsSchema.shape;
  return assetSettingsSchema.extend({
    minWithdraw: createAmountTextSchema(symbol).pipe(minWithdraw),
    withdrawFee: createAmountTextSchema(symbol).pipe(withdrawFee),
    requiredConfirmations: integerTextSchema
      .pipe(requiredConfirmations.unwrap())
      .optional(),
  });
}

export function AssetSettingsDialog({
  asset,
  onClose,
}: {
  asset: Asset;
  onClose(): void;
}) {
  const { symbol } = asset;
  const isCoin = symbol !== KRW;
  const action = useStaffAction('updateAssetSettings', 'Asset saved');
  const form = useForm({
    resolver: zodResolver(createFormSchema(symbol)),
    defaultValues: {
      symbol,
      minWithdraw: formatAmount(asset.minWithdraw),
      withdrawFee: formatAmount(asset.withdrawFee),
      requiredConfirmations: isCoin
        ? String(asset.requiredConfirmations)
        : undefined,
    },
  });
  return (
    <FormDialog
      title={`Edit ${asset.name}`}
      description="Applies to transfers that start from now on."
      submitLabel="Save"
      form={form}
      onSubmit={action.mutateAsync}
      onClose={onClose}
    >
      <Columns>
        <TextField
          control={form.control}
          name="minWithdraw"
          label={`Minimum withdrawal (${symbol})`}
          inputMode="decimal"
        />
        <TextField
          control={form.control}
          name="withdrawFee"
          label={`Withdrawal fee (${symbol})`}
          inputMode="decimal"
        />
      </Columns>
      {isCoin && (
        <TextField
          control={form.control}
          name="requiredConfirmations"
          label="Deposit confirmations"
          hint="A deposit cannot be spent until it has this many."
          inputMode="numeric"
        />
      )}
    </FormDialog>
  );
}
