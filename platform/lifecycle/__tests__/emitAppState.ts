import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listener most recently added to the Jest preset's AppState mock. */
export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}
