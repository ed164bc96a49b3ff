import type { ScreenMap } from '../../navigation/screenMap';

export type WalletRoutes = {
  AssetDetail: { symbol: string };
  DepositInstructions: { symbol: string };
  TransferDetail: { transferId: string };
  AddressBook: undefined;
  Statements: undefined;
};

export const walletScreens: ScreenMap<WalletRoutes> = {};
