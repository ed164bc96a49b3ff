import type { LinkService } from '../../src/services/device/types';

export class FakeLinks implements LinkService {
  result: 'opened' | 'unsupported' = 'opened';
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  openUrl = async (url: string) => {
    this.openedUrls.push(url);
    return this.result;
  };

  openAppSettings = async () => {
    this.settingsOpenCount += 1;
  };
}
