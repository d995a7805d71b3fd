import { act } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter, Linking } from 'react-native';

/** React Native's doubles only record who listens. This tells those who still do. */
function tell(addEventListener, event: unknown) {
  const { calls, results } = jest.mocked(addEventListener).mock;
  calls.forEach(([, listener], index) => results[index].value.remove.mock.calls.length || listener(event));
}

/** What the phone itself does to the app. */
export const device = {
  moveApp: (state: 'active' | 'background') =>
    act(async () => {
      AppState.currentState = state;
      tell(AppState.addEventListener, state);
    }),
  openLink: (url: string) => act(async () => tell(Linking.addEventListener, { url })),
  /** Android's Back button. Says whether the app stayed open. */
  async pressBack() {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockClear().mockReturnValue();
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    return exit.mock.calls.length === 0 ? 'stayed' : 'left';
  },
};
