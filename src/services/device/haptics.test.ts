import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it("plays the system's success feedback for a confirmation", () => {
  haptics.playFeedback('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
