import { SAMPLE_EVENTS } from '../../dev/notifications/sampleEvents';
import { isPushEnabled } from './pushChannel';

const ALL_OFF = { fills: false, transfers: false, league: false };

it.each([
  ['fills', 'order_fill'],
  ['transfers', 'transfer'],
  ['league', 'league_rank'],
])('the %s preference enables only %s', (preference, expectedType) => {
  const enabledEvents = Object.values(SAMPLE_EVENTS).filter(event =>
    isPushEnabled(event, { ...ALL_OFF, [preference]: true }),
  );

  expect(enabledEvents.map(event => event.type)).toEqual([expectedType]);
});

it('enables a reply from support whatever the preferences', () => {
  const event = {
    type: 'enquiry_reply',
    enquiryId: 'enquiry1',
    subject: 'Help',
  } as const;

  expect(isPushEnabled(event, ALL_OFF)).toBe(true);
});
