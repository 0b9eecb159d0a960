import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets the promises that the press started settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function enterPin(digits: string): Promise<void> {
  for (const digit of digits) {
    await screen.findByLabelText(digit);
    await act(async () => void fireEvent.press(screen.getByLabelText(digit)));
  }
}
