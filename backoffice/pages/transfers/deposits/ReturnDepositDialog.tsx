import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import type { Network } from '../../../../domain/reference/types';
import type { UnmatchedDeposit } from '../../../../domain/transfers/custodyTypes';
import { getDepositSymbol } from '../../../../domain/transfers/depositReport';
import { depositReturnSchema } from '../../../../domain/transfers/staffSchemas';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { SelectField } from '../../../components/fields/ChoiceFields';
import { TextField } from '../../../components/fields/TextFields';
import { Columns } from '../../../components/Layout';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { createAddressTextSchema } from '../formSchemas';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { EVIDENCE_FIELD_PROPS } from './CreditProposalDialog';
import { DepositFacts } from './DepositFacts';
import { useCoins } from './useCoins';

const MEMO_CHOICES = [
  { value: 'memo', label: 'A memo' },
  { value: 'none', label: 'No memo' },
];

function createFormSchema(network: Network | undefined) {
  return depositReturnSchema
    .extend({
      address: createAddressTextSchema(network),
      memoChoice: z.string(),
    })
    .transform(({ memoChoice, memo, ...request }) =>
      memoChoice === 'none'
        ? { ...request, hasNoMemo: true }
        : { ...request, memo },
    );
}

export function ReturnDepositDialog({
  unmatched: { id: depositId, deposit },
  onClose,
}: {
  unmatched: UnmatchedDeposit;
  onClose(): void;
}) {
  const idempotencyKey = useIdempotencyKey();
  const action = useStaffAction('proposeDepositReturn', 'Sent for approval');
  const coin = useCoins()?.find(
    ({ symbol }) => symbol === getDepositSymbol(deposit),
  );
  const form = useForm({
    resolver: zodResolver(createFormSchema(coin?.network)),
    defaultValues: {
      depositId,
      address: '',
      memoChoice: 'memo',
      memo: '',
      note: '',
    },
  });
  const { control } = form;
  const isCoin = deposit.type === 'coin_deposit';
  return (
    <FormDialog
      title="Return this deposit"
      description={
        isCoin
          ? 'Use an address that the sender has confirmed.'
          : 'The whole amount goes back to the account that sent it.'
      }
      submitLabel="Send for approval"
      form={form}
      onSubmit={request => action.mutateAsync({ ...request, idempotencyKey })}
      onClose={onClose}
    >
      <DepositFacts deposit={deposit} />
      {isCoin && (
        <TextField
          control={control}
          name="address"
          label="Return address"
          spellCheck={false}
        />
      )}
      {coin?.needsMemo && (
        <Columns>
          <SelectField
            control={control}
            name="memoChoice"
            label="The recipient needs"
            choices={MEMO_CHOICES}
          />
          {form.watch('memoChoice') === 'memo' && (
            <TextField control={control} name="memo" label="Return memo" />
          )}
        </Columns>
      )}
      <TextField control={control} {...EVIDENCE_FIELD_PROPS} />
    </FormDialog>
  );
}
