import type { accountContract } from '../../../domain/account/contract';
import type { ServerArea } from '../core/serverArea';
import { deleteExpiredArchive } from './archive';
import { cancelDeletion } from './cancelDeletion';
import { readDeletionObstacles } from './deletionObstacles';
import { forfeitDust } from './forfeitDust';
import { freezeAccount } from './freezeAccount';
import { requestDeletion } from './requestDeletion';

export const accountArea: ServerArea<typeof accountContract> = {
  createHandlers: () => ({
    cancelDeletion,
    forfeitDust,
    freezeAccount,
    getDeletionObstacles: (_, context) =>
      readDeletionObstacles(context, context.caller.userId),
    requestDeletion,
  }),
  schedules: {
    deleteExpiredArchive: { intervalMinutes: 60, run: deleteExpiredArchive },
  },
};
