import { useState } from 'react';
import { listObstacleTypes } from '../../../../domain/account/deletionObstacles';
import type { DeletionObstacles } from '../../../../domain/account/types';
import { useCallFunction } from '../../../hooks/useCallFunction';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useStores } from '../../../hooks/useStores';

/** Asks the server for obstacles first, and for a code only if there is none. */
export function useDeletionRequest() {
  const callFunction = useCallFunction();
  const { session } = useStores();
  const obstacleCheck = useCallMutation('getDeletionObstacles');
  const [obstacles, setObstacles] = useState<DeletionObstacles>();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  function showCheckResult(result: DeletionObstacles) {
    const isBlocked = listObstacleTypes(result).length > 0;
    setObstacles(isBlocked ? result : undefined);
    // After a refusal the user asks again, so that deletion is its own step.
    setIsCodeSheetOpen(!isBlocked && obstacles === undefined);
  }

  async function requestDeletion(mfaCode: string) {
    await callFunction('requestDeletion', { mfaCode });
    session.signOut('deletion_requested');
  }

  return {
    obstacles,
    isChecking: obstacleCheck.isPending,
    checkError: obstacleCheck.error,
    checkObstacles: () =>
      obstacleCheck.mutate({}, { onSuccess: showCheckResult }),
    isCodeSheetOpen,
    closeCodeSheet: () => setIsCodeSheetOpen(false),
    requestDeletion,
  };
}
