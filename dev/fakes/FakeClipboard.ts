import type { ClipboardService } from '../../src/services/device/types';

export class FakeClipboard implements ClipboardService {
  text = '';

  getText = async () => this.text;

  setText = (text: string) => {
    this.text = text;
  };
}
