import { act } from '@testing-library/react-native';

export const FRAME_DURATION_MS = 17;

/** Advances the fake timers, and runs the promise callbacks and renders that follow from them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
