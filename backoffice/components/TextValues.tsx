import { formatDistanceToNowStrict } from 'date-fns';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { toast } from 'sonner';
import { findBank, type BankAccount } from '../../domain/reference/banks';
import type { CustomerSummary } from '../../domain/staff/types';
import type { EpochMs } from '../../domain/time/duration';
import { formatKstDateTime } from '../formatTime';
import { Button } from './Button';
import styles from './TextValues.module.css';

export function MutedText({ children }: { children: ReactNode }) {
  return <span className={styles.muted}>{children}</span>;
}

export function CaptionedText({
  text,
  caption,
}: {
  text: ReactNode;
  caption?: ReactNode;
}) {
  return (
    <span className={styles.captioned}>
      <span>{text}</span>
      {caption && <small>{caption}</small>}
    </span>
  );
}

/** Korea time, with the elapsed time below it if `showsAge` is set. */
export function Timestamp({
  time,
  showsAge,
}: {
  time: EpochMs;
  showsAge?: boolean;
}) {
  return (
    <time className={styles.time} dateTime={new Date(time).toISOString()}>
      <CaptionedText
        text={formatKstDateTime(time)}
        caption={
          showsAge && formatDistanceToNowStrict(time, { addSuffix: true })
        }
      />
    </time>
  );
}

export function CustomerLink({ customer }: { customer?: CustomerSummary }) {
  if (!customer) {
    return <MutedText>Closed account</MutedText>;
  }
  const { id, email, legalName } = customer;
  return (
    <Link className={styles.link} to={`/customers/${id}`}>
      <CaptionedText
        text={<strong>{legalName ?? email}</strong>}
        caption={legalName && email}
      />
    </Link>
  );
}

export function BankAccountText({ account }: { account: BankAccount }) {
  return (
    <CaptionedText
      text={account.accountNumber}
      caption={findBank(account.bankCode)?.name ?? `Bank ${account.bankCode}`}
    />
  );
}

/** An id, address or number. `label` names it for the copy button. */
export function CopyableText({ label, text }: { label: string; text: string }) {
  const copyText = () =>
    navigator.clipboard.writeText(text).then(
      () => toast.success('Copied'),
      () => toast.error('The browser did not allow copying.'),
    );
  return (
    <span className={styles.copyable}>
      <code>{text}</code>
      <Button
        variant="plain"
        size="small"
        Icon={Copy}
        aria-label={`Copy ${label}`}
        onClick={copyText}
      />
    </span>
  );
}
