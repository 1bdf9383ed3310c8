import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Alert } from 'react-native';

type Name = string | RegExp;

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();

afterEach(() => alertSpy.mockClear());

/** Waits until the control is visible and enabled. */
export async function pressControl(role: 'button' | 'radio' | 'checkbox' | 'switch', name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function openTab(name: 'Due' | 'Map' | 'Alerts' | 'Reports' | 'Settings') {
  // React Navigation gives a tab the role `button` on iOS.
  fireEvent.press(await screen.findByRole(/tab|button/, { name: new RegExp(`^${name}(, .+ unread)?$`) }));
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses a button of the open bottom sheet, whose name the screen behind it may share. */
export async function pressSheetButton(name: Name) {
  const button = await waitFor(() =>
    within(screen.UNSAFE_getByProps({ role: 'dialog' })).getByRole('button', { name }),
  );
  fireEvent.press(button);
}

/** Presses a button of the system dialog, and resolves to the dialog's text. */
export async function answerDialog(buttonText: string) {
  await waitFor(() => expect(alertSpy).toHaveBeenCalledTimes(1));
  const [title, message, buttons = []] = alertSpy.mock.calls[0];
  alertSpy.mockClear();
  const button = buttons.find(({ text }) => text === buttonText);
  if (button === undefined) throw new Error(`The dialog "${title}" has no button "${buttonText}"`);
  button.onPress?.();
  return { title, message };
}
