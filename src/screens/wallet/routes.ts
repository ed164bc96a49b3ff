import type { ScreenMap } from '../../navigation/screenMap';
import { AddressBookFormScreen } from './addressBook/AddressBookFormScreen';
import { AddressBookScreen } from './addressBook/AddressBookScreen';
import { AssetDetailScreen } from './assetDetail/AssetDetailScreen';
import { DepositInstructionsScreen } from './deposit/DepositInstructionsScreen';
import type { SavedDestination } from './destination/destinationForm';
import { ProfitLossScreen } from './profitLoss/ProfitLossScreen';
import { StatementsScreen } from './statements/StatementsScreen';
import { TransferDetailScreen } from './transfers/TransferDetailScreen';
import { TransferListScreen } from './transfers/TransferListScreen';
import { WithdrawalFormScreen } from './withdrawal/WithdrawalFormScreen';

export type WalletRoutes = {
  AddressBook: undefined;
  AddressBookForm: { symbol: string; destination?: SavedDestination };
  AssetDetail: { symbol: string };
  DepositInstructions: { symbol: string };
  ProfitLoss: undefined;
  Statements: undefined;
  TransferDetail: { transferId: string };
  TransferList: undefined;
  WithdrawalForm: { symbol: string; destination?: SavedDestination };
};

export const walletScreens: ScreenMap<WalletRoutes> = {
  AddressBook: AddressBookScreen,
  AddressBookForm: AddressBookFormScreen,
  AssetDetail: AssetDetailScreen,
  DepositInstructions: DepositInstructionsScreen,
  ProfitLoss: ProfitLossScreen,
  Statements: StatementsScreen,
  TransferDetail: TransferDetailScreen,
  TransferList: TransferListScreen,
  WithdrawalForm: WithdrawalFormScreen,
};
