import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Credentials } from './accounts';

/** Waits until the button is on screen and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  // `press` would wait for the handler's promise, which a confirmation dialog keeps pending.
  await fireEvent(button, 'click', {});
}

/** Replaces the text of the field with this label. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  const control = await screen.findByRole('switch', { name });
  await waitFor(() => expect(control.props.disabled).toBeFalsy());
  await fireEvent(control, 'valueChange', value);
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
