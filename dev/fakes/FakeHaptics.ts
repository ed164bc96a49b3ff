import type { HapticsService } from '../../src/services/device/types';

export class FakeHaptics implements HapticsService {
  readonly playedFeedback: string[] = [];

  playFeedback = (kind: string) => {
    this.playedFeedback.push(kind);
  };
}
