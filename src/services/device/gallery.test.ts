import { launchImageLibrary } from 'react-native-image-picker';
import { gallery } from './gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibrary);

it('returns the picked image', async () => {
  launchPicker.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/photo.jpg', type: 'image/jpg' }],
  });

  expect(await gallery.pickImage()).toEqual({
    status: 'picked',
    image: { uri: 'file:///tmp/photo.jpg' },
  });
});

it('reports a dismissed picker as cancelled', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });

  expect(await gallery.pickImage()).toEqual({ status: 'cancelled' });
});

it('reports a picker error as failed', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others' });

  expect(await gallery.pickImage()).toEqual({ status: 'failed' });
});
