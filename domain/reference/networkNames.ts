import type { Network } from './types';

export const NETWORK_NAMES: Record<Network, string> = {
  bank: 'Bank transfer',
  bitcoin: 'Bitcoin',
  cardano: 'Cardano',
  dogecoin: 'Dogecoin',
  ethereum: 'Ethereum',
  litecoin: 'Litecoin',
  solana: 'Solana',
  stellar: 'Stellar',
  tron: 'Tron',
  xrpl: 'XRP Ledger',
  zilliqa: 'Zilliqa',
};
