import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createStore } from 'zustand';
import { RuntimeContext } from '../../../app-shell/runtime-context';
import { ThemeScope } from '../../../theme/ThemeScope';
import { RecorderContext } from '../recorder-context';
import { RecordPanel } from './RecordPanel';
import { RecordWarning } from './RecordWarning';

jest.useFakeTimers();

const RECORDING_STATE = {
  isLoaded: true,
  ride: { status: { state: 'recording', startedAtMs: 0, changedAtMs: 0, recordedMs: 0 } },
  stats: { distanceM: 1000 },
  speedMps: 20,
};
const services = { system: { getCurrentTimeMs: () => 0 }, imagePicker: { takePhoto: jest.fn() } };
const onRender = jest.fn();

function renderWithRecorder(element, state = {}) {
  const recorder = {
    store: createStore(() => ({ ...RECORDING_STATE, ...state })),
    pauseRide: jest.fn(),
    preparePhoto: jest.fn(),
  };
  render(
    <QueryClientProvider client={new QueryClient()}>
      <RuntimeContext value={{ services }}>
        <RecorderContext value={recorder}>
          <Profiler id="subject" onRender={onRender}>
            {element}
          </Profiler>
        </RecorderContext>
      </RuntimeContext>
    </QueryClientProvider>,
    { wrapper: ThemeScope },
  );
  return recorder;
}

const renderPanel = (state) => renderWithRecorder(<RecordPanel bikeId={null} />, state);
const getButton = (name) => screen.getByRole('button', { name });

test.each([
  [14, 200, 1],
  [16, 200, 0],
  [16, 900, 0],
  [16, 1100, 1],
  [14, 1100, 1],
])('at %d km/h a press of %d ms pauses %d times', async (speedKmh, duration, expectedCount) => {
  const recorder = renderPanel({ speedMps: speedKmh / 3.6 });
  await userEvent.longPress(getButton('Pause'), { duration });
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(recorder.pauseRide).toHaveBeenCalledTimes(expectedCount);
});

test('a hold is still required after the signal is lost at speed', async () => {
  const recorder = renderPanel();
  act(() => recorder.store.setState({ speedMps: null }));
  await userEvent.press(getButton('Pause'));
  expect(recorder.pauseRide).not.toHaveBeenCalled();
});

test('the accessibility action needs no hold', async () => {
  const recorder = renderPanel();
  fireEvent(getButton('Pause'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(recorder.pauseRide).toHaveBeenCalled();
});

test('the camera does not open for a ride at its photo limit', async () => {
  const recorder = renderPanel();
  recorder.preparePhoto.mockResolvedValue(false);
  await userEvent.press(getButton('Photo'));
  expect(recorder.preparePhoto).toHaveBeenCalled();
  expect(services.imagePicker.takePhoto).not.toHaveBeenCalled();
});

test('a fix that changes no displayed figure re-renders nothing in the panel', () => {
  const recorder = renderPanel();
  onRender.mockClear();
  act(() => recorder.store.setState({ speedMps: 20.01, stats: { distanceM: 1020 } }));
  expect(onRender).not.toHaveBeenCalled();
});

test('a write failure takes precedence over other warnings', () => {
  renderWithRecorder(<RecordWarning locationProblem={null} />, {
    hasWriteFailure: true,
    isForegroundOnly: true,
  });
  expect(screen.getByText("Your phone's storage is full")).toBeOnTheScreen();
});
