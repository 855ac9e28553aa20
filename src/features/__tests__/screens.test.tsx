import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SceneView } from '@/design/charts/SceneView';
import { appWith, TODAY } from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { AppContext } from '../shell/appContext';

// Reanimated's own mock, which the router's test library installs, lacks these.
Object.assign(jest.requireMock('react-native-reanimated'), {
  useReducedMotion: () => true,
  css: { keyframes: (frames) => frames },
});

async function open(initialUrl, TimePicker = () => null) {
  const context = { app: await appWith([rising(95, 131)]), TimePicker };
  const wrapper = ({ children }) => <AppContext value={context}>{children}</AppContext>;
  renderRouter('src/app', { initialUrl, wrapper });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('dragging along the curve reads out time and value, and leaves the curve alone', async () => {
  await open(`/night/${TODAY}`);
  const curveProps = () => screen.UNSAFE_getAllByType(SceneView).map(({ props }) => props);
  const before = curveProps();
  act(() =>
    fireGestureHandler(getByGestureTestId('curve'), [
      { state: State.ACTIVE, x: 50 },
      { x: 60 },
      { x: 9999 },
      { state: State.END, x: 9999 },
    ]),
  );
  expect(screen.getByText('135 mg/dL at 09:00', { includeHiddenElements: true })).toBeTruthy();
  curveProps().forEach((props, index) => expect(props).toBe(before[index]));
});

test('a render error shows the recovery screen, and trying again recovers', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  await open('/settings', () => {
    if (broken) throw new Error('The picker could not draw');
    return null;
  });
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  broken = false;
  fireEvent.press(screen.getByText('Try again'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeTruthy();
  log.mockRestore();
});
