import { Linking } from 'react-native';
import { links } from './links';

it('reports a URL that an app handles as opened', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  expect(await links.openUrl('otpauth://totp/Naru')).toBe('opened');
});

it('reports a URL that no app handles as unsupported', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity'));

  expect(await links.openUrl('otpauth://totp/Naru')).toBe('unsupported');
});
