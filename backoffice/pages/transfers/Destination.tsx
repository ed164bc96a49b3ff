import { abbreviateAddress } from '../../../domain/addresses/formatAddress';
import { findBank } from '../../../domain/reference/banks';
import type {
  DestinationOwner,
  Transfer,
} from '../../../domain/transfers/types';
import {
  BankAccountText,
  CaptionedText,
  CopyableText,
} from '../../components/TextValues';

type Destination = Pick<
  Transfer,
  'bankAccount' | 'address' | 'memo' | 'destinationOwner'
>;

function describeOwner(owner: DestinationOwner): string {
  return owner.type === 'own_wallet'
    ? 'Own wallet'
    : `${owner.recipientName} at ${owner.providerName}`;
}

/** The short form, for a table cell. */
export function DestinationText({
  destination: { bankAccount, address = '', memo, destinationOwner },
}: {
  destination: Destination;
}) {
  if (bankAccount) {
    return <BankAccountText account={bankAccount} />;
  }
  return (
    <CaptionedText
      text={<code title={address}>{abbreviateAddress(address)}</code>}
      caption={
        memo === undefined
          ? destinationOwner && describeOwner(destinationOwner)
          : `Memo ${memo}`
      }
    />
  );
}

/** The full, copyable form, for a `FactList`. */
export function getDestinationFacts({
  bankAccount,
  address,
  memo,
  destinationOwner,
}: Destination) {
  return {
    Bank:
      bankAccount &&
      (findBank(bankAccount.bankCode)?.name ?? bankAccount.bankCode),
    'Account number': bankAccount && (
      <CopyableText label="account number" text={bankAccount.accountNumber} />
    ),
    Address: address && <CopyableText label="address" text={address} />,
    Memo: memo && <CopyableText label="memo" text={memo} />,
    Owner: destinationOwner && describeOwner(destinationOwner),
  };
}
