import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const MAX_STEP_MS = 1000;

/** Advances the fake timers in steps, because React commits only when an `act` scope ends. */
export async function advanceTime(durationMs: number): Promise<void> {
  const stepMs = Math.min(durationMs, MAX_STEP_MS);
  await act(() => jest.advanceTimersByTimeAsync(stepMs));
  if (durationMs > stepMs) await advanceTime(durationMs - stepMs);
}

/** React Native throws for a string outside `Text`. The test renderer does not. */
function assertStringsAreInText(node, parentType?: string): void {
  if (typeof node === 'string' && parentType !== 'Text') {
    throw new Error(`The string "${node}" is a child of <${parentType}> instead of <Text>`);
  }
  node?.children?.forEach((child) => assertStringsAreInText(child, node.type));
}

/** Runs the pending promises and renders without advancing the time. */
export async function settleScreen(): Promise<void> {
  await advanceTime(0);
  assertStringsAreInText(screen.toJSON());
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleScreen();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the field that has `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await settleScreen();
}

export async function pressReturnKey(label: string): Promise<void> {
  await act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
  await settleScreen();
}

/** Presses a button twice before React can render the result of the first press. */
export async function doublePressButton(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleScreen();
}
