import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorText } from './ErrorText';

describe('ErrorText', () => {
  it('announces its message once, however often it renders', () => {
    const announceMessage = jest.spyOn(
      AccessibilityInfo,
      'announceForAccessibility',
    );

    const { rerender } = render(<ErrorText>Enter an amount.</ErrorText>);
    rerender(<ErrorText>Enter an amount.</ErrorText>);

    expect(announceMessage.mock.calls).toEqual([['Enter an amount.']]);
  });
});
