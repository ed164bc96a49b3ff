import type { KycSubmission } from '../../../../domain/kyc/types';
import { UnsavedInputGuard } from '../../../components/UnsavedInputGuard';
import { PhotoStep } from '../photos/PhotoStep';
import { DetailsStep } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { StepHeader } from './StepHeader';
import { useIdentityForm } from './useIdentityForm';

export function IdentityForm({
  previousSubmission,
}: {
  previousSubmission: KycSubmission | undefined;
}) {
  const form = useIdentityForm(previousSubmission);
  const { step, validDetails } = form;
  const header = (
    <StepHeader
      step={step}
      onOpenStep={form.isSubmitting ? undefined : form.openStep}
    />
  );

  return (
    <>
      {step === 'details' && (
        <DetailsStep
          header={header}
          form={form.detailsForm}
          onContinue={form.confirmDetails}
        />
      )}
      {(step === 'id_photo' || step === 'selfie') && (
        <PhotoStep
          key={step}
          header={header}
          kind={step}
          upload={form.uploads[step]}
          onContinue={form.openFirstIncompleteStep}
        />
      )}
      {step === 'review' && validDetails && (
        <ReviewStep header={header} details={validDetails} form={form} />
      )}
      <UnsavedInputGuard hasUnsavedInput={form.hasUnsavedInput} />
    </>
  );
}
