import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is enabled and presses it, without waiting for its handler's promise. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });

  await act(async () => void fireEvent.press(button));
}

/** Stops the timers, so that what follows happens as quickly as the second tap of a double tap. */
export function freezeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}
