import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with the accessible `name` and presses it. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
