/** A value of the `autocomplete` attribute. */
export type AutofillField = 'email' | 'one-time-code';

/** Types `text` into the app's input for `field`, if it shows one, as a phone's autofill does. */
export function autofillInput(
  iframe: HTMLIFrameElement | null,
  field: AutofillField,
  text: string,
): void {
  const input = iframe?.contentDocument?.querySelector<HTMLInputElement>(
    `input[autocomplete="${field}"]`,
  );
  input?.focus();
  input?.select();
  // Unlike an assignment to `value`, this fires the input event that React listens to.
  input?.ownerDocument.execCommand('insertText', false, text);
}
