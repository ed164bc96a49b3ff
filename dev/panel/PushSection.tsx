import { useQuery } from '@tanstack/react-query';
import { PanelSection } from './PanelSection';
import { getPreviewServices } from './previewServices';

const POLL_INTERVAL_MS = 500;
const SAMPLE_NAMES = ['fill', 'transfer', 'league'] as const;

/** Emits sample messages, and shows what a phone would have displayed. */
export function PushSection() {
  const notifications = useQuery({
    queryKey: ['displayedNotifications'],
    queryFn: () =>
      getPreviewServices()?.localNotifications.displayedNotifications ?? [],
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <PanelSection title="Push">
      <div className="row">
        <p className="muted">Shown here once turned on in the app.</p>
        <div className="row">
          {SAMPLE_NAMES.map(name => (
            <button
              key={name}
              aria-label={`Send a sample ${name} message`}
              style={{ textTransform: 'capitalize' }}
              onClick={() => getPreviewServices()?.push.emitSample(name)}
            >
              {name}
            </button>
          ))}
        </div>
      </div>
      {notifications.data?.map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong> {body}
        </p>
      ))}
    </PanelSection>
  );
}
