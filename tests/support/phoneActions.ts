import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Enters digits and points on the in-app keypad. */
export async function typeOnKeypad(text: string): Promise<void> {
  for (const key of text) {
    await pressControl(key === '.' ? 'Decimal point' : key);
  }
}
