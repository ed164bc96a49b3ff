import { abbreviateAddress } from '../../../../domain/addresses/formatAddress';
import {
  getDepositSymbol,
  type DepositReport,
} from '../../../../domain/transfers/depositReport';
import { getDepositFields } from '../../../../domain/transfers/depositTransfer';
import type { Column } from '../../../components/tables/DataTable';
import { AssetAmountLabel } from '../AssetLabel';
import { DestinationText } from '../Destination';

export const DEPOSIT_COLUMNS: Column<{ deposit: DepositReport }>[] = [
  {
    header: 'Deposit',
    renderCell: ({ deposit }) => (
      <AssetAmountLabel
        symbol={getDepositSymbol(deposit)}
        amount={deposit.amount}
        caption={
          deposit.type === 'bank_deposit'
            ? deposit.bankTransactionId
            : abbreviateAddress(deposit.txHash)
        }
      />
    ),
  },
  {
    header: 'Sender or receiving address',
    renderCell: ({ deposit }) => (
      <DestinationText destination={getDepositFields(deposit)} />
    ),
  },
];
