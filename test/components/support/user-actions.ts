import { act, screen, userEvent } from '@testing-library/react-native';

const MAX_STEP_MS = 1000;

/** Advances the fake timers in steps, because React commits only when an `act` scope ends. */
export async function advanceTime(durationMs: number): Promise<void> {
  const stepMs = Math.min(durationMs, MAX_STEP_MS);
  await act(() => jest.advanceTimersByTimeAsync(stepMs));
  if (durationMs > stepMs) await advanceTime(durationMs - stepMs);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
