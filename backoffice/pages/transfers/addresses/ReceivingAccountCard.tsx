import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { receivingAccountSchema } from '../../../../domain/transfers/staffSchemas';
import type { ReceivingAccount } from '../../../../domain/transfers/types';
import { Card } from '../../../components/Card';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { FactList } from '../../../components/FactList';
import { SelectField } from '../../../components/fields/ChoiceFields';
import { TextField } from '../../../components/fields/TextFields';
import { Notice } from '../../../components/Notice';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { BANK_CHOICES } from '../bankChoices';
import { getDestinationFacts } from '../Destination';

interface ReceivingAccountProps {
  account?: ReceivingAccount;
}

function ReceivingAccountDialog({
  account,
  onClose,
}: ReceivingAccountProps & { onClose(): void }) {
  const action = useStaffAction(
    'setReceivingAccount',
    'Receiving account saved',
  );
  const form = useForm({
    resolver: zodResolver(receivingAccountSchema),
    defaultValues: {
      bankCode: account?.bankCode ?? '',
      bankAccountNo: account?.accountNumber ?? '',
      holderName: account?.holderName ?? '',
    },
  });
  return (
    <FormDialog
      title="Won receiving account"
      description="Every customer’s Deposit screen shows it at once."
      submitLabel="Save"
      form={form}
      onSubmit={action.mutateAsync}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="bankCode"
        label="Bank"
        choices={BANK_CHOICES}
      />
      <TextField
        control={form.control}
        name="bankAccountNo"
        label="Account number"
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="holderName"
        label="Account holder"
        hint="As the customer’s banking app will show it."
      />
    </FormDialog>
  );
}

export function ReceivingAccountCard({ account }: ReceivingAccountProps) {
  return (
    <Card
      title="Won receiving account"
      actions={
        <DialogButton label={account ? 'Change' : 'Set'} size="small">
          {closeDialog => (
            <ReceivingAccountDialog account={account} onClose={closeDialog} />
          )}
        </DialogButton>
      }
    >
      {account ? (
        <FactList
          facts={{
            ...getDestinationFacts({ bankAccount: account }),
            'Account holder': account.holderName,
          }}
        />
      ) : (
        <Notice tone="warning">
          Customers cannot deposit won until this is set.
        </Notice>
      )}
    </Card>
  );
}
