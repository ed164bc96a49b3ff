import { getSeasonDates, getSeasonState } from '../../../domain/league/seasons';
import type { LeagueSeason } from '../../../domain/league/types';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Inline } from '../../components/Layout';
import { useStaffAction } from '../../hooks/useStaffAction';
import { SeasonDialog } from './SeasonDialog';

export function SeasonActions({ season }: { season: LeagueSeason }) {
  const deletion = useStaffAction('deleteLeagueSeason', 'Season deleted');
  const state = getSeasonState(season, Date.now());
  if (state === 'ended') {
    return null;
  }

  return (
    <Inline>
      {state === 'upcoming' && (
        <DialogButton label="Delete" size="small">
          {closeDialog => (
            <ConfirmDialog
              isDestructive
              title={`Delete season ${season.number}?`}
              description="It has not started, so nobody has joined."
              submitLabel="Delete"
              onSubmit={() => deletion.mutateAsync({ seasonId: season.id })}
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      )}
      <DialogButton label="Change dates" size="small">
        {closeDialog => (
          <SeasonDialog
            number={season.number}
            dates={getSeasonDates(season)}
            hasStarted={state === 'active'}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
    </Inline>
  );
}
