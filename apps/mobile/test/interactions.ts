import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control. Of several matches it presses the last, which is the one in a dialog. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  const buttons = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
