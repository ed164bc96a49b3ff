import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, InsetPanel } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import { splitIntoGroups } from './splitIntoGroups';

const formatRecoveryCode = (code: string) => splitIntoGroups(code).join('-');

export function RecoveryCodesCard({
  recoveryCodes,
}: {
  recoveryCodes: string[];
}) {
  const { t } = useTranslation();
  const { clipboard, share } = useServices();
  const text = recoveryCodes.map(formatRecoveryCode).join('\n');

  function copyCodes() {
    clipboard.setText(text);
    showToast({
      title: t('common.copied', { label: t('auth.recoveryCodes.header') }),
    });
  }

  async function shareCodes() {
    if ((await share.shareText(text)) === 'failed') {
      showToast({ tone: 'error', title: t('auth.recoveryCodes.shareFailed') });
    }
  }

  return (
    <Card>
      <InsetPanel>
        {recoveryCodes.map((code, codeIndex) => (
          <Row key={code} accessible aria-label={formatRecoveryCode(code)}>
            <AppText size={12} color="textMuted" style={styles.number}>
              {codeIndex + 1}
            </AppText>
            {splitIntoGroups(code).map((group, groupIndex) => (
              <AppText
                key={groupIndex}
                weight={600}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.group}
              >
                {group}
              </AppText>
            ))}
          </Row>
        ))}
      </InsetPanel>
      <Row gap={8}>
        <Button
          compact
          fill
          variant="outline"
          icon="content-copy"
          label={t('auth.recoveryCodes.copy')}
          onPress={copyCodes}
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

const styles = StyleSheet.create({
  number: { width: 22 },
  group: { flex: 1, letterSpacing: 0.5 },
});
