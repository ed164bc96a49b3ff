import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_BODY_LENGTH,
  enquiryFormSchema,
} from '../../../domain/support/schemas';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { UnsavedInputGuard } from '../../components/UnsavedInputGuard';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { CategoryField } from './CategoryField';
import { ReplyTimeNotice } from './ReplyTimeNotice';
import { ScreenshotField } from './ScreenshotField';
import { useEnquirySubmission } from './useEnquirySubmission';

export function EnquiryFormScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const screenshot = usePhotoUpload('enquiry');
  const submission = useEnquirySubmission(screenshot);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(enquiryFormSchema),
    defaultValues: { category: 'account' as const, subject: '', body: '' },
  });
  const [subject, body] = useWatch({ control, name: ['subject', 'body'] });
  const enquiryId = submission.data?.id;

  // An effect, so that the guard below is off before the screen is replaced.
  useEffect(() => {
    if (enquiryId) {
      navigation.replace('EnquiryDetail', { enquiryId });
    }
  }, [enquiryId, navigation]);

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={t('support.form.submit')}
        isLoading={submission.isPending}
        onPress={handleSubmit(fields => submission.mutate(fields))}
      />
    </>
  );
  return (
    <ScrollScreen
      header={<StackHeader title={t('support.form.title')} />}
      footer={footer}
    >
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <CategoryField value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="subject"
        label={t('support.form.subject')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('support.form.body')}
        placeholder={t('support.form.bodyPlaceholder')}
        hint={t('support.form.characterCount', {
          characterCount: body.length,
          maxLength: MAX_BODY_LENGTH,
        })}
      />
      <ScreenshotField upload={screenshot} />
      <ReplyTimeNotice />
      <AppText size={13} color="textMuted">
        {t('support.form.warning')}
      </AppText>
      <UnsavedInputGuard
        hasUnsavedInput={!enquiryId && Boolean(subject || body)}
      />
    </ScrollScreen>
  );
}
