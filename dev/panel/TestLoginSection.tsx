import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../domain/time/duration';
import { TEST_PASSWORD, type PanelLogin } from '../accounts/testLogins';
import { getRemainingStepMs } from '../accounts/totpStep';
import { CopyButton } from './CopyButton';
import { PanelSection } from './PanelSection';
import { requestControl } from './requestControl';

function LoginRow({ login }: { login: PanelLogin }) {
  const { email, code, replacementCode } = login;
  return (
    <div className="row">
      <div>
        <strong>{email}</strong>
        <p className="muted">{login.description}</p>
      </div>
      <div className="row">
        {login.isCodeUsed && <span className="muted">Used</span>}
        {code && <CopyButton text={code} label={`Copy the code of ${email}`} />}
        {replacementCode && (
          <>
            <span className="muted">New</span>
            <CopyButton
              text={replacementCode}
              label={`Copy the new code of ${email}`}
            />
          </>
        )}
      </div>
    </div>
  );
}

export function TestLoginSection() {
  const {
    data: logins,
    dataUpdatedAt,
    error,
  } = useQuery({
    queryKey: ['logins'],
    queryFn: () => requestControl<PanelLogin[]>('/logins'),
    refetchInterval: SECOND_MS,
  });
  const remainingSeconds = Math.ceil(
    getRemainingStepMs(dataUpdatedAt) / SECOND_MS,
  );

  return (
    <PanelSection title="Test logins">
      <div className="row">
        <span>Password of every test login</span>
        <CopyButton text={TEST_PASSWORD} label="Copy the password" />
      </div>
      {logins?.map(login => (
        <LoginRow key={login.email} login={login} />
      ))}
      <p className="muted">
        Click a code, then Paste in the app. Each works once. Next in{' '}
        {remainingSeconds} s.
      </p>
      {error && <p className="error">{error.message}</p>}
    </PanelSection>
  );
}
