import { useMutation, useQuery } from '@tanstack/react-query';
import type { NetworkMode } from '../network/startHttpProxy';
import { PanelSection } from './PanelSection';
import { requestControl } from './requestControl';

export function NetworkSection() {
  const network = useQuery({
    queryKey: ['network'],
    queryFn: () => requestControl<{ mode: NetworkMode }>('/network'),
  });
  const modeChange = useMutation({
    mutationFn: (mode: NetworkMode) => requestControl('/network', { mode }),
    onSuccess: () => network.refetch(),
  });
  const isCut = network.data?.mode === 'cut';

  return (
    <PanelSection title="Network">
      <div className="row">
        <p className={isCut ? 'error' : 'muted'}>
          {isCut
            ? 'Cut. Prices turn stale within 10 seconds.'
            : 'The app is connected.'}
        </p>
        <button onClick={() => modeChange.mutate(isCut ? 'connected' : 'cut')}>
          {isCut ? 'Restore network' : 'Cut network'}
        </button>
      </div>
    </PanelSection>
  );
}
