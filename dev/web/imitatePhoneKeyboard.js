/** Gives a browser two behaviors that React Native has on a phone. */
export function imitatePhoneKeyboard() {
  // Tapping the bar above the keyboard leaves the focus in the field.
  document.addEventListener(
    'mousedown',
    event => {
      if (event.target.closest('[data-testid="keyboard-accessory"]')) event.preventDefault();
    },
    { capture: true },
  );

  // The return key of a multiline "send" field submits it. react-native-web ignores `submitBehavior`.
  document.addEventListener(
    'keydown',
    event => {
      if (event.key !== 'Enter' || event.shiftKey || !event.target.matches('textarea[enterkeyhint="send"]'))
        return;
      event.preventDefault();
      event.target.parentElement.querySelector('button').click();
    },
    { capture: true },
  );
}
