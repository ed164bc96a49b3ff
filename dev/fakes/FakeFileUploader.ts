import type {
  FileUploadService,
  UploadRequest,
  UploadResult,
} from '../../src/services/device/photoTypes';

/** Sends a real PUT request, with a `data:` URI in place of a file. */
export class FakeFileUploader implements FileUploadService {
  /** Each of the next uploads takes one of these instead of being sent. */
  readonly nextFailures: UploadResult[] = [];

  constructor(private readonly isOnline: () => boolean) {}

  uploadFile = async (request: UploadRequest): Promise<UploadResult> => {
    const failure = this.nextFailures.shift();
    if (failure) {
      return failure;
    }
    if (!this.isOnline()) {
      return { status: 'networkError' };
    }
    try {
      return await sendFile(request);
    } catch {
      return { status: 'networkError' };
    }
  };
}

async function sendFile({
  fileUri,
  url,
  headers,
  onProgress,
}: UploadRequest): Promise<UploadResult> {
  const file = await fetch(fileUri);
  const body = await file.arrayBuffer();
  onProgress(0.5);
  const response = await fetch(url, { method: 'PUT', headers, body });
  onProgress(1);
  return response.ok
    ? { status: 'uploaded' }
    : { status: 'rejected', httpStatus: response.status };
}
