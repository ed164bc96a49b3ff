import type { transfersContract } from '../../../domain/transfers/contract';
import type { ServerArea } from '../core/serverArea';
import { addAddressBookEntry } from './addressBook/addAddressBookEntry';
import { deleteAddressBookEntry } from './addressBook/deleteAddressBookEntry';
import {
  discardPoolAddresses,
  importPoolAddresses,
} from './custody/addressPool';
import { getDepositSetup, setReceivingAccount } from './custody/depositSetup';
import { getCustodyReport, recordHolding } from './custody/holdings';
import { getDepositInstructions } from './deposits/getDepositInstructions';
import { receiveTransferEvent } from './events/receiveTransferEvent';
import {
  setWithdrawalPause,
  updateAssetSettings,
} from './listings/assetSettings';
import { getListings } from './listings/getListings';
import {
  setMarketStatus,
  updateMarketSettings,
} from './listings/marketSettings';
import {
  claimPayout,
  listPayouts,
  recordPayoutFailure,
  recordPayoutSent,
  requeuePayout,
} from './payouts/staffPayouts';
import { decideDepositProposal } from './proposals/decideDepositProposal';
import {
  listDepositProposals,
  listUnmatchedDeposits,
} from './proposals/depositQueues';
import { proposeDepositCredit } from './proposals/proposeDepositCredit';
import { proposeDepositReturn } from './proposals/proposeDepositReturn';
import { cancelWithdrawal } from './withdrawals/cancelWithdrawal';
import { getWithdrawalStatus } from './withdrawals/getWithdrawalStatus';
import { quoteWithdrawal } from './withdrawals/quoteWithdrawal';
import { requestWithdrawal } from './withdrawals/requestWithdrawal';
import {
  approveWithdrawal,
  listWithdrawalReviews,
  rejectWithdrawal,
} from './withdrawals/withdrawalReviews';

export const transfersArea: ServerArea<typeof transfersContract> = {
  createHandlers: () => ({
    addAddressBookEntry,
    approveWithdrawal,
    cancelWithdrawal,
    claimPayout,
    decideDepositProposal,
    deleteAddressBookEntry,
    discardPoolAddresses,
    getCustodyReport,
    getDepositInstructions,
    getDepositSetup,
    getListings,
    getWithdrawalStatus,
    importPoolAddresses,
    listDepositProposals,
    listPayouts,
    listUnmatchedDeposits,
    listWithdrawalReviews,
    proposeDepositCredit,
    proposeDepositReturn,
    quoteWithdrawal,
    recordHolding,
    recordPayoutFailure,
    recordPayoutSent,
    rejectWithdrawal,
    requestWithdrawal,
    requeuePayout,
    setMarketStatus,
    setReceivingAccount,
    setWithdrawalPause,
    updateAssetSettings,
    updateMarketSettings,
  }),
  httpEndpoints: { receiveTransferEvent },
};
