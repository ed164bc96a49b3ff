import type {
  CustomerProfile,
  SignInStatus,
} from '../../../domain/staff/types';
import type { EpochMs } from '../../../domain/time/duration';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { BankAccountText } from '../../components/TextValues';
import { formatKstDateTime } from '../../formatTime';

const SIGN_IN_CHIPS: Record<SignInStatus['state'], StatusChipProps> = {
  intact: { tone: 'success', label: 'Working' },
  disabled: { tone: 'error', label: 'Disabled' },
  deleted: { tone: 'error', label: 'Deleted' },
  email_changed: { tone: 'error', label: 'E-mail changed' },
};

function formatOptionalTime(time: EpochMs | undefined) {
  return time === undefined ? undefined : formatKstDateTime(time);
}

export function CustomerFacts({ user, signIn }: CustomerProfile) {
  return (
    <>
      <Card title="Details">
        <FactList
          facts={{
            'E-mail': user.email,
            'Signed up': formatKstDateTime(user.createdAt),
            'Bank account': user.bankAccount && (
              <BankAccountText account={user.bankAccount} />
            ),
          }}
        />
      </Card>
      <Card title="Security">
        <FactList
          facts={{
            'Sign-in': <StatusChip {...SIGN_IN_CHIPS[signIn.state]} />,
            '2-step verification': user.mfaEnabled ? 'On' : 'Not set up',
            '2-step reset': formatOptionalTime(user.mfaResetAt),
            'Password changed': formatOptionalTime(user.passwordChangedAt),
            'Bank changed': formatOptionalTime(user.bankAccountChangedAt),
            'Frozen since': formatOptionalTime(user.frozenAt),
            'Asked for deletion': formatOptionalTime(user.deletionRequestedAt),
          }}
        />
      </Card>
    </>
  );
}
