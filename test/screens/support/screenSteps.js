import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, RefreshControl } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../../App';

const ANIMATION_DURATION_MS = 600;
// A sheet closes, then reports that it is gone, and then a screen slides in.
const MAX_CHAINED_ANIMATION_COUNT = 4;

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** React renders only at the end of an `act`, so each animation gets its own. */
export async function finishAnimations() {
  for (let index = 0; index < MAX_CHAINED_ANIMATION_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
  }
}

/** Runs `action`, then advances the fake timers past the animations that it started. */
export async function runAndSettle(action) {
  await act(async () => action());
  await finishAnimations();
}

export async function renderApp({ services, app }) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} store={app.store} />
    </SafeAreaProvider>,
  );
  await finishAnimations();
}

/** Presses the control with `text` on the topmost screen or sheet. */
export function pressText(text) {
  const element = screen.getAllByText(text).at(-1);
  return runAndSettle(() => {
    fireEvent.press(element);
  });
}

export function typeText(label, text) {
  return runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function pullToRefresh() {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  return runAndSettle(() => fireEvent(control, 'refresh'));
}

export function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Notifies the listeners that are still subscribed to the Jest preset's AppState. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return runAndSettle(() =>
    activeCalls.forEach(([, listener]) => listener('active')),
  );
}
