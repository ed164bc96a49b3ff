import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { IdentityDetails } from '../../../../domain/kyc/schemas';
import { useIdempotentMutation } from '../../../hooks/useCallMutation';
import { usePhotoUpload } from '../../../hooks/usePhotoUpload';
import { useServices } from '../../../hooks/useServices';
import { showFieldRefusal } from '../showFieldRefusal';
import type { FormStep } from './steps';
import { useDetailsForm } from './useDetailsForm';

export type IdentityFormState = ReturnType<typeof useIdentityForm>;

/** Holds the input of every step, so that moving between steps loses none. */
export function useIdentityForm(previous: IdentityDetails | undefined) {
  const { haptics } = useServices();
  const [step, setStep] = useState<FormStep>('details');
  const detailsForm = useDetailsForm(previous);
  const [validDetails, setValidDetails] = useState<IdentityDetails>();
  const uploads = {
    id_photo: usePhotoUpload('id_photo'),
    selfie: usePhotoUpload('selfie'),
  };
  const submitKyc = useIdempotentMutation('submitKyc');

  const submission = useMutation({
    async mutationFn(details: IdentityDetails) {
      const idPhotoRef = await uploads.id_photo.uploadPhoto();
      const selfieRef = await uploads.selfie.uploadPhoto();
      await submitKyc.mutateAsync({ ...details, idPhotoRef, selfieRef });
    },
    onSuccess: () => haptics.playFeedback('success'),
    onError(error) {
      haptics.playFeedback('error');
      if (showFieldRefusal(detailsForm, error)) {
        setStep('details');
      }
    },
  });

  function openStep(nextStep: FormStep) {
    submission.reset();
    setStep(nextStep);
  }

  /** Skips the photos already taken, so an edit returns to the review. */
  function openFirstIncompleteStep() {
    if (!uploads.id_photo.photo) {
      openStep('id_photo');
    } else {
      openStep(uploads.selfie.photo ? 'review' : 'selfie');
    }
  }

  return {
    step,
    detailsForm,
    validDetails,
    uploads,
    submission,
    // The form stays open after a success, until the listener reports it.
    isSubmitting: submission.isPending || submission.isSuccess,
    hasUnsavedInput:
      (detailsForm.formState.isDirty || uploads.id_photo.photo !== undefined) &&
      !submission.isSuccess,
    openStep,
    openFirstIncompleteStep,
    confirmDetails: detailsForm.handleSubmit(details => {
      setValidDetails(details);
      openFirstIncompleteStep();
    }),
  };
}
