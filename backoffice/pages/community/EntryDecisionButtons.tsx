import type { LeagueEntry } from '../../../domain/league/types';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { Inline } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { MutedText } from '../../components/TextValues';
import { useIsOwnAccount } from '../../hooks/useSignedInStaff';
import { useStaffAction } from '../../hooks/useStaffAction';

export function EntryDecisionButtons({ entry }: { entry: LeagueEntry }) {
  const isOwnAccount = useIsOwnAccount(entry.userId);
  const review = useStaffAction('reviewLeagueEntry', 'Decision saved');
  const entryId = entry.id;

  if (entry.reviewState === 'disqualified') {
    return <StatusChip tone="error" label="Disqualified" />;
  }
  if (isOwnAccount) {
    return <MutedText>Your own account</MutedText>;
  }
  return (
    <Inline>
      {entry.reviewState === 'pending' && (
        <DialogButton label="Keep" size="small">
          {closeDialog => (
            <ReasonDialog
              title="Keep this entry?"
              description="It stays ranked, and marked as topped up."
              submitLabel="Keep entry"
              onSubmit={reason =>
                review.mutateAsync({ entryId, reviewState: 'cleared', reason })
              }
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      )}
      <DialogButton label="Disqualify" size="small">
        {closeDialog => (
          <ReasonDialog
            isDestructive
            title="Disqualify this entry?"
            description="The customer is told, and the entries below move up within five minutes. This cannot be undone."
            submitLabel="Disqualify"
            onSubmit={reason =>
              review.mutateAsync({
                entryId,
                reviewState: 'disqualified',
                reason,
              })
            }
            onClose={closeDialog}
          />
        )}
      </DialogButton>
    </Inline>
  );
}
