import { read as readExifTags } from '@lodev09/react-native-exify';
import { Images } from 'react-native-nitro-image';
import {
  PHONE_PLATFORMS,
  setPlatform,
} from '../../../tests/support/phonePlatforms';
import { photoConverter } from './photoConverter';

jest.mock('@lodev09/react-native-exify', () => ({ read: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const SOURCE_IMAGE = { uri: 'file:///tmp/source.heic' };
const loadImage = Images.loadFromFileAsync as jest.Mock;
let transforms: string[];

function createImage(width: number, height: number) {
  return {
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createImage(newWidth, newHeight),
    async rotateAsync(degrees: number) {
      transforms.push(`rotate ${degrees}`);
      return degrees % 180 === 0
        ? createImage(width, height)
        : createImage(height, width);
    },
    async mirrorHorizontallyAsync() {
      transforms.push('mirror');
      return createImage(width, height);
    },
    saveToTemporaryFileAsync: async (format: string) => `/tmp/output.${format}`,
  };
}

beforeEach(() => {
  transforms = [];
  loadImage.mockResolvedValue(createImage(4032, 3024));
  jest.mocked(readExifTags).mockResolvedValue({});
});

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('writes a JPEG whose longer edge is 2048 pixels', async () => {
    expect(await photoConverter.convertToJpeg(SOURCE_IMAGE)).toEqual({
      status: 'converted',
      photo: { uri: 'file:///tmp/output.jpg', width: 2048, height: 1536 },
    });
  });

  it('does not enlarge a small image', async () => {
    loadImage.mockResolvedValue(createImage(640, 480));

    expect(await photoConverter.convertToJpeg(SOURCE_IMAGE)).toMatchObject({
      photo: { width: 640, height: 480 },
    });
  });

  it('reports a file that cannot be decoded as unreadable', async () => {
    loadImage.mockRejectedValue(new Error('Failed to load Image from file!'));

    expect(await photoConverter.convertToJpeg(SOURCE_IMAGE)).toEqual({
      status: 'unreadable',
    });
  });
});

it.each([
  [1, []],
  [2, ['rotate 0', 'mirror']],
  [3, ['rotate 180']],
  [4, ['rotate 180', 'mirror']],
  [5, ['rotate 90', 'mirror']],
  [6, ['rotate 90']],
  [7, ['rotate 270', 'mirror']],
  [8, ['rotate 270']],
])(
  'corrects EXIF orientation %i on android with %j',
  async (orientation, expectedTransforms) => {
    setPlatform('android');
    jest.mocked(readExifTags).mockResolvedValue({ Orientation: orientation });

    await photoConverter.convertToJpeg(SOURCE_IMAGE);

    expect(transforms).toEqual(expectedTransforms);
  },
);

it('does not rotate a second time on ios', async () => {
  setPlatform('ios');
  jest.mocked(readExifTags).mockResolvedValue({ Orientation: 6 });

  await photoConverter.convertToJpeg(SOURCE_IMAGE);

  expect(transforms).toEqual([]);
});
