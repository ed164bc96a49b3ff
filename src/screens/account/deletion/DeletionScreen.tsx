import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { StackHeader } from '../../../components/Header';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { ScrollScreen } from '../../../components/Screen';
import { ObstacleList } from './ObstacleList';
import { RetentionSummary } from './RetentionSummary';
import { useDeletionRequest } from './useDeletionRequest';

export function DeletionScreen() {
  const { t } = useTranslation();
  const deletion = useDeletionRequest();
  const { obstacles, checkObstacles } = deletion;

  return (
    <ScrollScreen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <>
          <ErrorNotice error={deletion.checkError} />
          <Button
            label={t(
              obstacles
                ? 'account.deletion.checkAgain'
                : 'account.deletion.request',
            )}
            variant={obstacles ? 'primary' : 'danger'}
            isLoading={deletion.isChecking}
            onPress={checkObstacles}
          />
        </>
      }
    >
      {obstacles ? (
        <ObstacleList obstacles={obstacles} onDustForfeited={checkObstacles} />
      ) : (
        <RetentionSummary />
      )}
      <MfaCodeSheet
        isOpen={deletion.isCodeSheetOpen}
        title={t('account.deletion.codeTitle')}
        onSubmit={deletion.requestDeletion}
        onClose={deletion.closeCodeSheet}
      />
    </ScrollScreen>
  );
}
