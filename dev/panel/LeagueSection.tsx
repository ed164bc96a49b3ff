import { useMutation } from '@tanstack/react-query';
import { PanelSection } from './PanelSection';
import { requestControl } from './requestControl';

export function LeagueSection() {
  const refresh = useMutation({
    mutationFn: () => requestControl('/league/refresh', {}),
  });
  return (
    <PanelSection title="League">
      <div className="row">
        <p className="muted">
          {refresh.isSuccess
            ? 'Ranks are refreshed.'
            : 'Ranks refresh on the hour.'}
        </p>
        <button disabled={refresh.isPending} onClick={() => refresh.mutate()}>
          Refresh ranks now
        </button>
      </div>
      {refresh.error && <p className="error">{refresh.error.message}</p>}
    </PanelSection>
  );
}
