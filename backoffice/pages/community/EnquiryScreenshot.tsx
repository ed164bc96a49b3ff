import { Card } from '../../components/Card';
import { EnlargeablePhoto } from '../../components/EnlargeablePhoto';
import { QueryContent } from '../../components/QueryContent';
import { FETCH_ONCE_PER_MOUNT, useStaffQuery } from '../../hooks/useStaffQuery';

export function EnquiryScreenshot({ enquiryId }: { enquiryId: string }) {
  const attachment = useStaffQuery(
    'getEnquiryAttachmentUrl',
    { enquiryId },
    FETCH_ONCE_PER_MOUNT,
  );
  return (
    <Card title="Attachment">
      <QueryContent query={attachment}>
        {({ url }) => (
          <EnlargeablePhoto
            key={url}
            label="Screenshot"
            url={url}
            onReload={() => attachment.refetch()}
          />
        )}
      </QueryContent>
    </Card>
  );
}
