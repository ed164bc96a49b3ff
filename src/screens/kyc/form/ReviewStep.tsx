import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IdentityDetails } from '../../../../domain/kyc/schemas';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Row } from '../../../components/Layout';
import { PageHeading } from '../../../components/PageHeading';
import { ScrollScreen } from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { IdentityDetailsCard } from '../IdentityDetailsCard';
import { PhotoUploadTile } from '../photos/PhotoUploadTile';
import type { PhotoKind } from './steps';
import type { IdentityFormState } from './useIdentityForm';

const PHOTO_KINDS: PhotoKind[] = ['id_photo', 'selfie'];

interface ReviewStepProps {
  header: ReactNode;
  details: IdentityDetails;
  form: IdentityFormState;
}

export function ReviewStep({ header, details, form }: ReviewStepProps) {
  const { t } = useTranslation();
  const { uploads, submission, isSubmitting, openStep } = form;
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t(submission.isError ? 'common.retry' : 'kyc.review.submit')}
            isLoading={isSubmitting}
            onPress={() => submission.mutate(details)}
          />
        </>
      }
    >
      <PageHeading
        title={t('kyc.review.heading')}
        message={t('kyc.review.message')}
      />
      <Row gap={12} align="stretch">
        {PHOTO_KINDS.map(kind => (
          <PhotoUploadTile
            key={kind}
            kind={kind}
            upload={uploads[kind]}
            isSubmitting={isSubmitting}
            onEdit={() => openStep(kind)}
          />
        ))}
      </Row>
      <IdentityDetailsCard
        details={details}
        accessory={
          <View style={styles.editButton}>
            <TextButton
              label={t('kyc.review.edit')}
              accessibilityLabel={t('kyc.review.editItem', {
                name: t('kyc.intro.details'),
              })}
              disabled={isSubmitting}
              onPress={() => openStep('details')}
            />
          </View>
        }
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ editButton: { margin: -9 } });
