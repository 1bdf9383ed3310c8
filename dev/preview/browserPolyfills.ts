import { Alert, BackHandler, TextInput, type AlertButton } from 'react-native';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

function showDialog(title: string, message = '', buttons: AlertButton[] = [{ text: 'OK' }]): void {
  const buttonElements = buttons.map(({ text = '' }) => createElement('button', text));
  const dialog = createElement(
    'dialog',
    createElement('h2', title),
    createElement('p', message),
    createElement('footer', ...buttonElements),
  );
  buttonElements.forEach((element) =>
    element.addEventListener('click', () => dialog.close(element.textContent)),
  );
  dialog.addEventListener('close', () => {
    dialog.remove();
    const pressedButton =
      buttons.find(({ text }) => text === dialog.returnValue) ??
      buttons.find(({ style }) => style === 'cancel');
    pressedButton?.onPress?.();
  });
  document.body.append(dialog);
  dialog.showModal();
}

/** Escape stands in for Android's back button. */
const addBackListener: typeof BackHandler.addEventListener = (type, handler) => {
  function handleKeyDown({ key, timeStamp }: KeyboardEvent): void {
    if (key === 'Escape') handler({ type, timeStamp });
  }
  document.addEventListener('keydown', handleKeyDown);
  return { remove: () => document.removeEventListener('keydown', handleKeyDown) };
};

/** Defines the React Native APIs that the app calls and react-native-web lacks. */
export function installBrowserPolyfills(): void {
  Alert.alert = showDialog;
  BackHandler.addEventListener = addBackListener;
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
