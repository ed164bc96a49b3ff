import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { PillSwitch } from '../../../components/PillSwitch';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import type { account } from '../../../i18n/en/account';
import {
  COLOR_SCHEME_SETTING,
  LANGUAGE_SETTING,
  PRICE_COLOR_SETTING,
} from '../../../stores/appearanceSettings';
import type { DeviceSetting } from '../../../stores/deviceSettingsStore';

type SettingValue = keyof typeof account.settings.options;

interface SettingChoiceProps<Value> {
  icon: IconName;
  title: string;
  setting: DeviceSetting<Value>;
  values: Value[];
  preview?: ReactNode;
}

function SettingChoice<Value extends SettingValue>({
  icon,
  title,
  setting,
  values,
  preview,
}: SettingChoiceProps<Value>) {
  const { t } = useTranslation();
  const [selectedValue, selectValue] = useDeviceSetting(setting);
  const getLabel = (value: SettingValue) =>
    t(`account.settings.options.${value}`);
  return (
    <Column gap={8} role="group" aria-label={title}>
      <Row gap={8}>
        <Icon name={icon} size={20} />
        <Column fill>
          <AppText role="heading" size={16} weight={600}>
            {title}
          </AppText>
        </Column>
        {preview}
      </Row>
      <PillSwitch
        options={values.map(value => ({ value, label: getLabel(value) }))}
        value={selectedValue}
        onChange={selectValue}
      />
    </Column>
  );
}

export function AppearanceCard() {
  const { t } = useTranslation();
  return (
    <Card gap={16}>
      <SettingChoice
        icon="web"
        title={t('account.settings.language')}
        setting={LANGUAGE_SETTING}
        values={['system', 'en', 'ko']}
      />
      <SettingChoice
        icon="theme-light-dark"
        title={t('account.settings.theme')}
        setting={COLOR_SCHEME_SETTING}
        values={['system', 'light', 'dark']}
      />
      <SettingChoice
        icon="palette-outline"
        title={t('account.settings.priceColors')}
        setting={PRICE_COLOR_SETTING}
        values={['redBlue', 'greenRed']}
        preview={
          <>
            <Icon name="trending-up" size={20} color="priceUp" />
            <Icon name="trending-down" size={20} color="priceDown" />
          </>
        }
      />
    </Card>
  );
}
