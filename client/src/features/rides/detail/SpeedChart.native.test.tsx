import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeScope } from '../../../theme/ThemeScope';
import { SpeedChart } from './SpeedChart';

const samples = [0, 1000, 2000].map((distanceM) => ({ distanceM, speedMps: 20, point: { timeMs: 0 } }));
const speedView = { samples, lines: [], scale: { minMps: 10, maxMps: 20 } };

it.each([
  ['increment', 1, 2],
  ['decrement', 1, 0],
  ['increment', 2, 2],
])(
  "a screen reader's %s moves the selection from sample %i to %i",
  (actionName, selectedIndex, expectedIndex) => {
    const onSelect = jest.fn();
    render(
      <ThemeScope>
        <SpeedChart speedView={speedView} selectedIndex={selectedIndex} onSelect={onSelect} />
      </ThemeScope>,
    );
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onSelect).toHaveBeenCalledWith(expectedIndex);
  },
);
