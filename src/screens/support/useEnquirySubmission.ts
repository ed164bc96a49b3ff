import { useMutation } from '@tanstack/react-query';
import type { Enquiry } from '../../../domain/support/types';
import { useIdempotentMutation } from '../../hooks/useCallMutation';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { useServices } from '../../hooks/useServices';

/** Uploads the screenshot, if there is one, and then sends the enquiry. */
export function useEnquirySubmission(screenshot: PhotoUpload) {
  const { haptics } = useServices();
  const submitEnquiry = useIdempotentMutation('submitEnquiry');
  return useMutation({
    async mutationFn(fields: Pick<Enquiry, 'category' | 'subject' | 'body'>) {
      const attachmentRef =
        screenshot.photo && (await screenshot.uploadPhoto());
      return submitEnquiry.mutateAsync({ ...fields, attachmentRef });
    },
    onSuccess: () => haptics.playFeedback('success'),
  });
}
