import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import {
  PHONE_PLATFORMS,
  setPlatform,
} from '../../../tests/support/phonePlatforms';
import { createLocalNotifications } from './createLocalNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'order1',
  title: 'Order filled',
  body: '0.01 BTC',
  channel: { id: 'fills', name: 'Fills' },
  data: { orderId: 'order1' },
};

const mockNotifee = jest.mocked(notifee);

const createService = () => createLocalNotifications(new FakeStorage());

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  mockNotifee.getNotificationSettings.mockResolvedValue(settings);
  mockNotifee.requestPermission.mockResolvedValue(settings);
}

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  const handleEvent = mockNotifee[source].mock.lastCall?.[0];
  handleEvent?.({ type, detail: { notification: NOTIFICATION } });
}

beforeEach(() => {
  jest.clearAllMocks();
  setAuthorization(AuthorizationStatus.AUTHORIZED);
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('reports an accepted prompt as granted', async () => {
    expect(await createService().requestPermission()).toBe('granted');
  });

  it('reports denied after a refused prompt', async () => {
    setAuthorization(AuthorizationStatus.DENIED);
    const service = createService();

    await service.requestPermission();

    expect(await service.getPermission()).toBe('denied');
  });

  it('displays a notification that opens the app when tapped', async () => {
    await createService().displayNotification(NOTIFICATION);

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: 'order1',
      title: 'Order filled',
      body: '0.01 BTC',
      data: { orderId: 'order1' },
      android: {
        channelId: 'fills',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  it('displays nothing without permission', async () => {
    setAuthorization(AuthorizationStatus.DENIED);

    expect(await createService().displayNotification(NOTIFICATION)).toBe(
      'denied',
    );
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('reports a display error as failed', async () => {
    mockNotifee.displayNotification.mockRejectedValueOnce(new Error('Invalid'));

    expect(await createService().displayNotification(NOTIFICATION)).toBe(
      'failed',
    );
  });

  it('keeps a background tap until a listener exists', () => {
    const service = createService();
    const onTap = jest.fn();
    emitEvent('onBackgroundEvent');

    service.watchTaps(onTap);

    expect(onTap.mock.calls).toEqual([[{ orderId: 'order1' }]]);
  });

  it('does not report a dismissal as a tap', () => {
    const onTap = jest.fn();
    createService().watchTaps(onTap);

    emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(onTap).not.toHaveBeenCalled();
  });

  it('reports a second tap on a notification that was displayed again', async () => {
    const service = createService();
    const onTap = jest.fn();
    service.watchTaps(onTap);
    emitEvent('onForegroundEvent');

    await service.displayNotification(NOTIFICATION);
    emitEvent('onForegroundEvent');

    expect(onTap).toHaveBeenCalledTimes(2);
  });
});

describe('on android only', () => {
  beforeEach(() => setPlatform('android'));

  async function launchByTap() {
    const launch = Promise.resolve({
      notification: NOTIFICATION,
      pressAction: { id: 'default' },
    });
    mockNotifee.getInitialNotification.mockReturnValue(launch);
    const onTap = jest.fn();
    createService().watchTaps(onTap);
    await launch;
    return onTap;
  }

  it('reports DENIED as undetermined before the first request', async () => {
    setAuthorization(AuthorizationStatus.DENIED);

    expect(await createService().getPermission()).toBe('undetermined');
  });

  it('reports the tap that launched the app', async () => {
    const onTap = await launchByTap();

    expect(onTap).toHaveBeenCalledWith({ orderId: 'order1' });
  });

  it('ignores the event that repeats the launching tap', async () => {
    const onTap = await launchByTap();

    emitEvent('onBackgroundEvent');

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings', async () => {
    await createService().openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on ios only', () => {
  beforeEach(() => setPlatform('ios'));

  it('reports undetermined before the first request', async () => {
    setAuthorization(AuthorizationStatus.NOT_DETERMINED);

    expect(await createService().getPermission()).toBe('undetermined');
  });

  it("opens the app's settings page", async () => {
    await createService().openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
