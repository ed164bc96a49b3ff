import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

const getLineHeight = (text: string) =>
  StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;

describe('AppText', () => {
  it('lets a nested text inherit the line height of its parent', () => {
    render(
      <AppText size={32}>
        1,000 <AppText size={16}>KRW</AppText>
      </AppText>,
    );

    expect(getLineHeight('1,000 KRW')).toBe(40);
    expect(getLineHeight('KRW')).toBeUndefined();
  });

  it('sets no line height on a text that shrinks to fit', () => {
    render(<AppText adjustsFontSizeToFit>1,000</AppText>);

    expect(getLineHeight('1,000')).toBeUndefined();
  });
});
