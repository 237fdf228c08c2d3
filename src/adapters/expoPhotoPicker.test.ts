import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///library/photo.heic' };
const JPEG_URI = 'file:///cache/photo.jpg';

function stubDecodedImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: JPEG_URI })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  global.fetch = async (uri) => new Response(`bytes of ${uri}`);
});

test('cancelling the picker yields no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhotos(8)).toEqual([]);
});

test('a selection above maxCount is cut to maxCount', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO, { uri: 'file:///second.jpg' }] });

  expect(await expoPhotoPicker.pickPhotos(1)).toEqual([PHOTO]);
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('a %i x %i photo is resized by its longer side', async (width, height, expectedSize) => {
  const { context } = stubDecodedImage(width, height);

  await expoPhotoPicker.prepareUpload(PHOTO);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  const { context } = stubDecodedImage(800, 600);

  await expoPhotoPicker.prepareUpload(PHOTO);

  expect(context.resize).not.toHaveBeenCalled();
});

test('the upload body is the re-encoded JPEG', async () => {
  const { image } = stubDecodedImage(800, 600);

  const body = await expoPhotoPicker.prepareUpload(PHOTO);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(await body.text()).toBe(`bytes of ${JPEG_URI}`);
});

test('a missing cache file is an error, not an upload body', async () => {
  stubDecodedImage(800, 600);
  global.fetch = async () => new Response('File not found', { status: 404 });

  await expect(expoPhotoPicker.prepareUpload(PHOTO)).rejects.toThrow('status 404');
});

test('native memory is released when saving fails', async () => {
  const { image, context } = stubDecodedImage(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(expoPhotoPicker.prepareUpload(PHOTO)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
