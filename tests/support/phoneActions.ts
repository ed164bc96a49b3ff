import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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
  for (const character of text) {
    // By label: a query by role is much slower on a full screen.
    const key = await screen.findByLabelText(
      character === '.' ? 'Decimal point' : character,
    );
    await waitFor(() => expect(key).toBeEnabled());
    fireEvent.press(key);
  }
}
