import { formatAssetAmount } from '../../../../domain/format/amounts';
import {
  getDepositSymbol,
  type DepositReport,
} from '../../../../domain/transfers/depositReport';
import { Card } from '../../../components/Card';
import { FactList } from '../../../components/FactList';
import { BankAccountText, CopyableText } from '../../../components/TextValues';

export function DepositFacts({ deposit }: { deposit: DepositReport }) {
  const transactionFacts =
    deposit.type === 'bank_deposit'
      ? {
          'Transaction ID': (
            <CopyableText
              label="transaction ID"
              text={deposit.bankTransactionId}
            />
          ),
          Sender: <BankAccountText account={deposit.sender} />,
        }
      : {
          Hash: <CopyableText label="hash" text={deposit.txHash} />,
          'Output index': deposit.outputIndex,
          'Received at': deposit.address,
        };
  return (
    <Card>
      <FactList
        facts={{
          Amount: formatAssetAmount(deposit.amount, getDepositSymbol(deposit)),
          ...transactionFacts,
          Memo: deposit.memo,
        }}
      />
    </Card>
  );
}
