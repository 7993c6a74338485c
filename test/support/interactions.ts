import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Credentials } from './accounts';

/** Waits until the button is on screen and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  // `press` would wait for the handler's promise, which a confirmation dialog keeps pending.
  await fireEvent(button, 'click', {});
}

/** Cheaper than `pressButton` on a large screen, for a control that has its own label. */
export async function pressLabel(label: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(label));
}

/** `value` has the form 2027-04-01, 14:30 or 2027-04-01T14:30. */
export async function pickDate(label: string | RegExp, value: string): Promise<void> {
  await pressLabel(label);
  await enterText('Picker value', value);
  await pressLabel('Confirm picker');
}

/** Replaces the text of the field with this label. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Testing Library's role queries and matchers do not recognize Android's native switch. */
export function isSwitchEnabled(label: string): boolean {
  const { enabled, disabled } = screen.getByLabelText(label).props;
  return enabled ?? !disabled;
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  await waitFor(() => expect(isSwitchEnabled(label)).toBe(true));
  await fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

/** `routeName` is the tab's route, such as `CheckIn`. */
export async function openTab(routeName: string): Promise<void> {
  await fireEvent.press(await screen.findByTestId(`${routeName}Tab`));
}

/** Submits the Sign In screen, which must be open. */
export async function submitSignIn({ email, password }: Credentials) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign In');
}
