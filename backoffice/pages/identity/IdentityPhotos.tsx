import { ImageOff } from 'lucide-react';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/dialogs/Dialog';
import { EmptyState } from '../../components/Placeholders';
import { QueryContent } from '../../components/QueryContent';
import { FETCH_ONCE_PER_MOUNT, useStaffQuery } from '../../hooks/useStaffQuery';
import styles from './IdentityPhotos.module.css';

interface EnlargeablePhotoProps {
  label: string;
  url: string;
  onReload(): void;
}

function EnlargeablePhoto({ label, url, onReload }: EnlargeablePhotoProps) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        Icon={ImageOff}
        title={`${label} did not load`}
        message="Its link may have expired."
        action={<Button onClick={onReload}>Reload photos</Button>}
      />
    );
  }
  const image = (
    <img src={url} alt={label} onError={() => setHasFailed(true)} />
  );
  return (
    <figure className={styles.photo}>
      <button
        type="button"
        aria-label={`Enlarge ${label}`}
        onClick={() => setIsEnlarged(true)}
      >
        {image}
      </button>
      <figcaption>{label}</figcaption>
      {isEnlarged && (
        <Dialog title={label} isWide onClose={() => setIsEnlarged(false)}>
          <div className={styles.enlarged}>{image}</div>
        </Dialog>
      )}
    </figure>
  );
}

export function IdentityPhotos({ submissionId }: { submissionId: string }) {
  const photoUrls = useStaffQuery(
    'getKycPhotoUrls',
    { submissionId },
    FETCH_ONCE_PER_MOUNT,
  );
  const reloadPhotos = () => photoUrls.refetch();
  return (
    <Card
      title="Photos"
      description="Links expire after five minutes, and each viewing is in the audit log."
    >
      <QueryContent query={photoUrls}>
        {({ idPhotoUrl, selfieUrl }) => (
          <div key={photoUrls.dataUpdatedAt} className={styles.photos}>
            <EnlargeablePhoto
              label="ID photo"
              url={idPhotoUrl}
              onReload={reloadPhotos}
            />
            <EnlargeablePhoto
              label="Selfie"
              url={selfieUrl}
              onReload={reloadPhotos}
            />
          </div>
        )}
      </QueryContent>
    </Card>
  );
}
