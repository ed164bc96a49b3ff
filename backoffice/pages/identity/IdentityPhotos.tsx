import { Card } from '../../components/Card';
import { EnlargeablePhoto } from '../../components/EnlargeablePhoto';
import { QueryContent } from '../../components/QueryContent';
import { FETCH_ONCE_PER_MOUNT, useStaffQuery } from '../../hooks/useStaffQuery';
import styles from './IdentityPhotos.module.css';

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
