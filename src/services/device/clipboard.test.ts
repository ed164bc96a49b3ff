import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return {
    getString: async () => content,
    setString: (text: string) => {
      content = text;
    },
  };
});

it('reads back the copied text', async () => {
  clipboard.setText('123456');

  expect(await clipboard.getText()).toBe('123456');
});
