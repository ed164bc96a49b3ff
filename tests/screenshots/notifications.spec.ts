import { SAMPLE_EVENTS } from '../../dev/notifications/sampleEvents';
import type { NotificationEvent } from '../../domain/notifications/types';
import { DAY_MS, MINUTE_MS } from '../../domain/time/duration';
import type { NotificationPermission } from '../../src/services/device/notificationTypes';
import { addInboxRow } from '../support/addInboxRow';
import { test } from './fixtures';

/** Newest first. */
const EVENTS: NotificationEvent[] = [
  SAMPLE_EVENTS.fill,
  {
    type: 'price_alert',
    alertId: 'alert1',
    marketId: 'eth_krw',
    direction: 'above',
    targetPrice: '4400000',
  },
  {
    ...SAMPLE_EVENTS.fill,
    orderId: 'order2',
    side: 'sell',
    isFullyFilled: false,
  },
  SAMPLE_EVENTS.league,
  {
    ...SAMPLE_EVENTS.transfer,
    transferId: 'transfer2',
    direction: 'withdrawal',
    state: 'under_review',
  },
  {
    type: 'enquiry_reply',
    enquiryId: 'enquiry1',
    subject: 'How long does an ETH deposit take?',
  },
  SAMPLE_EVENTS.transfer,
  { type: 'identity_result', submissionId: 'submission1', state: 'approved' },
];
const UNREAD_COUNT = 3;

test('notifications', async ({ app, exchange, page, t, captureScreen }) => {
  const setPermission = (permission: NotificationPermission) =>
    page.evaluate(value => {
      const { localNotifications, appState } = window.previewControls.services;
      localNotifications.permission = value;
      appState.setAppState('inactive');
      appState.setAppState('active');
    }, permission);

  await app.open();
  await app.navigate('Inbox');
  await captureScreen('inbox-visitor', t('notifications.signInMessage'));

  const user = await exchange.createUser();
  await app.open(user);
  await app.navigate('Inbox');
  await captureScreen('inbox-empty', t('notifications.empty.title'));

  for (const [index, event] of EVENTS.slice(UNREAD_COUNT).entries()) {
    await addInboxRow(exchange, user, event, (index + 1) * DAY_MS);
  }
  await user.call('markInboxRead', {});
  for (const [index, event] of EVENTS.slice(0, UNREAD_COUNT).entries()) {
    await addInboxRow(exchange, user, event, index * 7 * MINUTE_MS);
  }
  await setPermission('granted');
  await captureScreen('inbox-rows', t('notifications.markAllRead'));

  await setPermission('denied');
  await captureScreen(
    'inbox-denied',
    t('notifications.permission.denied.title'),
  );
  await app.pressControl(t('notifications.settings.title'));
  await captureScreen(
    'inbox-settings-denied',
    t('notifications.settings.optional'),
  );
  await setPermission('granted');
  await captureScreen('inbox-settings', t('notifications.settings.optional'));

  await app.navigate('Tabs', { screen: 'Markets' });
  await captureScreen(
    'inbox-badge',
    page.getByLabel(
      t('notifications.unreadButton', { badgeText: UNREAD_COUNT }),
    ),
  );
});
