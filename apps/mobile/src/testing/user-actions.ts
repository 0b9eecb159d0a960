import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets the promises that the press started settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export async function enterPin(digits: string): Promise<void> {
  for (const digit of digits) {
    const key = await screen.findByLabelText(digit);
    await act(async () => void fireEvent.press(key));
  }
}
