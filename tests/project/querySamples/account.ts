import {
  queryExpiredArchive,
  queryOpenOrdersOfUsers,
  queryTransfersOfUsers,
  queryUserRecords,
} from '../../../domain/account/queries';
import { CLOSURE_POLICY } from '../../../functions/src/account/closurePolicy';

export default {
  queryExpiredArchive: [queryExpiredArchive(0)],
  queryOpenOrdersOfUsers: [queryOpenOrdersOfUsers(['user1'])],
  queryTransfersOfUsers: [queryTransfersOfUsers(['user1'], 'requested')],
  queryUserRecords: CLOSURE_POLICY.map(({ collection }) =>
    queryUserRecords(collection, 'user1'),
  ),
};
