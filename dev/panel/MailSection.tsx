import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useState } from 'react';
import type { PasswordResetLink, ReceivedMail } from '../mail/types';
import { PanelSection } from './PanelSection';
import { PasswordResetForm } from './PasswordResetForm';
import { requestControl } from './requestControl';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MAIL_COUNT = 10;

function usePolledList<Item>(path: string): Item[] {
  const list = useQuery({
    queryKey: [path],
    queryFn: () => requestControl<Item[]>(path),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return list.data ?? [];
}

export function MailSection() {
  const mailList = usePolledList<ReceivedMail>('/mail');
  const resetLinks = usePolledList<PasswordResetLink>('/mail/password-resets');
  const [resetEmail, setResetEmail] = useState<string>();

  return (
    <PanelSection title="Mail">
      <p className="muted">
        Security mail, enquiries and password resets arrive here. Nothing leaves
        this computer.
      </p>
      {resetEmail && <p role="status">{resetEmail} has a new password.</p>}
      {resetLinks.map(link => (
        <PasswordResetForm
          key={link.oobLink}
          link={link}
          onReset={() => setResetEmail(link.email)}
        />
      ))}
      {mailList.slice(0, VISIBLE_MAIL_COUNT).map(mail => (
        <details key={mail.id} style={{ overflowWrap: 'anywhere' }}>
          <summary>
            <strong>{mail.subject}</strong>
            <p className="muted">
              {format(mail.receivedAt, 'HH:mm:ss')} to {mail.to}
            </p>
          </summary>
          <p style={{ marginTop: 8, whiteSpace: 'pre-wrap' }}>{mail.text}</p>
        </details>
      ))}
    </PanelSection>
  );
}
