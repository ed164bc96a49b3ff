import { useTranslation } from 'react-i18next';
import type { SupportContacts } from '../../../domain/support/types';
import { Icon } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useCopyText } from '../../components/useCopyText';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';

export function ContactDetails({ contacts }: { contacts: SupportContacts }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const copyText = useCopyText();
  const { email, phone, centreAddress, koreanCentreAddress } = contacts;
  const address =
    useLanguage() === 'ko'
      ? (koreanCentreAddress ?? centreAddress)
      : (centreAddress ?? koreanCentreAddress);

  /** A phone without a mail or call app gets the text to paste elsewhere. */
  async function openLink(url: string, text: string) {
    if ((await links.openUrl(url)) === 'unsupported') {
      copyText(text);
    }
  }

  return (
    <MenuGroup title={t('support.contacts.title')}>
      <MenuRow
        icon="email-outline"
        title={t('support.contacts.email')}
        subtitle={email}
        onPress={() => openLink(`mailto:${email}`, email)}
      />
      {phone !== undefined && (
        <MenuRow
          icon="phone-outline"
          title={t('support.contacts.phone')}
          subtitle={phone}
          onPress={() => openLink(`tel:${phone.replace(/[ -]/g, '')}`, phone)}
        />
      )}
      {address !== undefined && (
        <MenuRow
          icon="map-marker-outline"
          title={t('support.contacts.address')}
          subtitle={address}
          trailing={<Icon name="content-copy" size={20} color="textMuted" />}
          onPress={() => copyText(address)}
        />
      )}
    </MenuGroup>
  );
}
