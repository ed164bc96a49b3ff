import type {
  ShareResult,
  ShareService,
  TextFile,
} from '../../src/services/device/types';

export class FakeShare implements ShareService {
  result: ShareResult = 'shared';
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: TextFile[] = [];

  shareText = async (text: string) => {
    this.sharedTexts.push(text);
    return this.result;
  };

  shareFile = async (file: TextFile) => {
    this.sharedFiles.push(file);
    return this.result;
  };
}
