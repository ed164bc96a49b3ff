import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { DepositReport } from '../../../../domain/transfers/depositReport';
import { depositCreditSchema } from '../../../../domain/transfers/staffSchemas';
import { CustomerField } from '../../../components/fields/CustomerField';
import { TextField } from '../../../components/fields/TextFields';
import {
  CreditProposalDialog,
  EVIDENCE_FIELD_PROPS,
} from './CreditProposalDialog';
import { DepositFacts } from './DepositFacts';

export function AssignDepositDialog({
  deposit,
  onClose,
}: {
  deposit: DepositReport;
  onClose(): void;
}) {
  const form = useForm({
    resolver: zodResolver(depositCreditSchema),
    defaultValues: { userId: '', deposit, note: '' },
  });
  return (
    <CreditProposalDialog
      title="Assign this deposit"
      description={
        deposit.type === 'bank_deposit'
          ? 'It is credited if the sender is now the customer’s verified account, and returned otherwise.'
          : 'Ask for proof that the customer sent it: a hash alone is public.'
      }
      form={form}
      onClose={onClose}
    >
      <DepositFacts deposit={deposit} />
      <CustomerField control={form.control} name="userId" label="Customer" />
      <TextField control={form.control} {...EVIDENCE_FIELD_PROPS} />
    </CreditProposalDialog>
  );
}
