import type { LocalNotificationService } from '../../src/services/device/notificationTypes';
import type {
  PushListener,
  PushMessage,
  PushService,
} from '../../src/services/push/pushService';
import { SAMPLE_EVENTS } from '../notifications/sampleEvents';

export class FakePushService implements PushService {
  readonly token = 'fake-push-token';
  readonly requestPermission: PushService['requestPermission'];
  private readonly listeners = new Set<PushListener>();

  constructor(localNotifications: LocalNotificationService) {
    this.requestPermission = () => localNotifications.requestPermission();
  }

  register = async () => this.token;

  onMessage = (listener: PushListener) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitMessage = (message: PushMessage) => {
    this.listeners.forEach(listener => listener(message));
  };

  emitSample(name: keyof typeof SAMPLE_EVENTS): void {
    this.emitMessage({ id: name, event: SAMPLE_EVENTS[name] });
  }
}
