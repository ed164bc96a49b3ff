import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { KRW } from '../../../../domain/reference/types';
import { bankDepositSchema } from '../../../../domain/transfers/depositReport';
import { depositCreditSchema } from '../../../../domain/transfers/staffSchemas';
import { SelectField } from '../../../components/fields/ChoiceFields';
import { CustomerField } from '../../../components/fields/CustomerField';
import { TextField } from '../../../components/fields/TextFields';
import { Columns } from '../../../components/Layout';
import { BANK_CHOICES } from '../bankChoices';
import { createAmountTextSchema } from '../formSchemas';
import {
  CreditProposalDialog,
  EVIDENCE_FIELD_PROPS,
} from './CreditProposalDialog';

const formSchema = depositCreditSchema.extend({
  deposit: bankDepositSchema.extend({
    amount: createAmountTextSchema(KRW).pipe(bankDepositSchema.shape.amount),
  }),
});

export function WonDepositDialog({ onClose }: { onClose(): void }) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      userId: '',
      deposit: {
        type: 'bank_deposit',
        amount: '',
        bankTransactionId: '',
        sender: { bankCode: '', accountNumber: '' },
      },
      note: '',
    },
  });
  const { control } = form;
  return (
    <CreditProposalDialog
      title="Enter a won deposit"
      description="Copy it from the bank statement. If the sender is not the customer’s verified account, it is returned."
      form={form}
      onClose={onClose}
    >
      <CustomerField control={control} name="userId" label="Customer" />
      <Columns>
        <TextField
          control={control}
          name="deposit.amount"
          label="Amount (KRW)"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="deposit.bankTransactionId"
          label="Bank transaction ID"
        />
      </Columns>
      <Columns>
        <SelectField
          control={control}
          name="deposit.sender.bankCode"
          label="Sender’s bank"
          choices={BANK_CHOICES}
        />
        <TextField
          control={control}
          name="deposit.sender.accountNumber"
          label="Sender’s account number"
          inputMode="numeric"
        />
      </Columns>
      <TextField control={control} {...EVIDENCE_FIELD_PROPS} />
    </CreditProposalDialog>
  );
}
