import type { Transfer } from '../../../../domain/transfers/types';
import { Section } from '../components/Section';
import { TransferCard } from './TransferCard';

/** Renders nothing without a transfer. */
export function TransferSection({
  title,
  transfers,
}: {
  title: string;
  transfers: readonly Transfer[];
}) {
  return (
    transfers.length > 0 && (
      <Section title={title}>
        {transfers.map(transfer => (
          <TransferCard key={transfer.id} transfer={transfer} />
        ))}
      </Section>
    )
  );
}
