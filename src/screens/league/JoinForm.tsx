import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { aliasSchema } from '../../../domain/league/alias';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { SheetBody } from '../../components/SheetPanel';
import { showToast } from '../../components/ToastHost';
import { useIdempotentMutation } from '../../hooks/useCallMutation';
import { useServices } from '../../hooks/useServices';

const joinFormSchema = z.object({ alias: aliasSchema });

interface JoinFormProps {
  seasonId: string;
  onJoined: () => void;
}

export function JoinForm({ seasonId, onJoined }: JoinFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const join = useIdempotentMutation('joinLeague');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { alias: '' },
  });

  const submitForm = handleSubmit(({ alias }) =>
    join.mutate(
      { seasonId, alias },
      {
        onSuccess() {
          haptics.playFeedback('success');
          showToast({ title: t('league.joinForm.joined', { alias }) });
          onJoined();
        },
        onError({ code }) {
          if (code === 'alias_taken') {
            setError('alias', { message: code });
          }
        },
      },
    ),
  );

  const footer = (
    <>
      {join.error?.code !== 'alias_taken' && <ErrorNotice error={join.error} />}
      <Button
        label={t('league.joinForm.submit')}
        isLoading={join.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <AppText color="textMuted">{t('league.joinForm.message')}</AppText>
      <FormTextField
        isInSheet
        control={control}
        name="alias"
        icon="account-outline"
        label={t('league.joinForm.alias')}
        hint={t('league.joinForm.aliasHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </SheetBody>
  );
}
