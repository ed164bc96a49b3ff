import { useTranslation } from 'react-i18next';
import { splitIntoGroups } from '../../../../domain/format/splitIntoGroups';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, InsetPanel } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { showToast } from '../../../components/ToastHost';
import { useCopyText } from '../../../components/useCopyText';
import { useServices } from '../../../hooks/useServices';

export function RecoveryCodesCard({
  recoveryCodes,
}: {
  recoveryCodes: string[];
}) {
  const { t } = useTranslation();
  const { share } = useServices();
  const copyText = useCopyText();
  const formattedCodes = recoveryCodes.map(code =>
    splitIntoGroups(code).join('-'),
  );
  const text = formattedCodes.join('\n');

  async function shareCodes() {
    if ((await share.shareText(text)) === 'failed') {
      showToast({ tone: 'error', title: t('auth.recoveryCodes.shareFailed') });
    }
  }

  return (
    <Card>
      <InsetPanel align="center">
        {formattedCodes.map(code => (
          <AppText
            key={code}
            monospace
            size={16}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {code}
          </AppText>
        ))}
      </InsetPanel>
      <Row gap={8}>
        <Button
          compact
          fill
          variant="outline"
          icon="content-copy"
          label={t('auth.recoveryCodes.copy')}
          onPress={() => copyText(text, t('auth.recoveryCodes.header'))}
        />
        <Button
          compact
          fill
          variant="outline"
          icon="export-variant"
          label={t('auth.recoveryCodes.share')}
          onPress={shareCodes}
        />
      </Row>
    </Card>
  );
}
