import { act } from '@testing-library/react-native';

export const FRAME_DURATION_MS = 17;
/** Longer than a sheet's exit or the ruler's snap, and shorter than the debounce of a save. */
export const TRANSITION_DURATION_MS = 200;

/** Advances the fake timers, and runs the promise callbacks and renders that follow from them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
