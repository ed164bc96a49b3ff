import {
  queryExpiredArchive,
  queryUserRecords,
} from '../../../domain/account/queries';
import { CLOSURE_POLICY } from '../../../functions/src/account/closurePolicy';

export default {
  queryExpiredArchive: [queryExpiredArchive(0)],
  queryUserRecords: CLOSURE_POLICY.map(({ collection }) =>
    queryUserRecords(collection, 'user1'),
  ),
};
