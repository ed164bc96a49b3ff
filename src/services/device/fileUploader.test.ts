import { fileUploader } from './fileUploader';

function startUpload() {
  const request = {
    status: 0,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    onload: jest.fn(),
    onerror: jest.fn(),
    ontimeout: jest.fn(),
    upload: { onprogress: jest.fn() },
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  const onProgress = jest.fn();
  const result = fileUploader.uploadFile({
    fileUri: 'file:///tmp/photo.jpg',
    url: 'https://storage.example/photo',
    headers: { 'content-type': 'image/jpeg' },
    onProgress,
  });
  return { request, onProgress, result };
}

it('sends the file by PUT with the signed headers', () => {
  const { request } = startUpload();

  expect(request.open).toHaveBeenCalledWith(
    'PUT',
    'https://storage.example/photo',
  );
  expect(request.setRequestHeader.mock.calls).toEqual([
    ['content-type', 'image/jpeg'],
  ]);
  expect(request.send).toHaveBeenCalledWith({ uri: 'file:///tmp/photo.jpg' });
});

it('reports progress as a fraction', () => {
  const { request, onProgress } = startUpload();

  request.upload.onprogress({ loaded: 250, total: 1000 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it.each([
  [200, { status: 'uploaded' }],
  [403, { status: 'rejected', httpStatus: 403 }],
])('reports HTTP status %i as %j', async (httpStatus, expectedResult) => {
  const { request, result } = startUpload();

  request.status = httpStatus;
  request.onload();

  expect(await result).toEqual(expectedResult);
});

it.each([
  ['onerror', 'networkError'],
  ['ontimeout', 'timedOut'],
] as const)('reports %s as %s', async (handlerName, status) => {
  const { request, result } = startUpload();

  request[handlerName]();

  expect(await result).toEqual({ status });
});
