import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const changeListeners = new Set<(status: AppStateStatus) => void>();

/** Makes the preset's inert `AppState` mock active, with no listeners. */
export function resetAppState(): void {
  changeListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') {
      changeListeners.add(listener);
    }
    return { remove: () => changeListeners.delete(listener) };
  });
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => changeListeners.forEach((listener) => listener(status)));
}
