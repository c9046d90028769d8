import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeScope } from '../../theme/ThemeScope';
import { GarageBikeCard } from './GarageBikeCard';

const BIKE = {
  id: 'bike',
  make: 'Yamaha',
  model: 'MT-07',
  year: 2019,
  nickname: null,
  engineCc: null,
  images: [],
};

function renderCard(index, onMove = jest.fn()) {
  render(
    <BottomSheetModalProvider>
      <GarageBikeCard bike={BIKE} index={index} bikeCount={3} onMove={onMove} onDragStart={jest.fn()} />
    </BottomSheetModalProvider>,
    { wrapper: ThemeScope },
  );
  return screen.getByRole('button', { name: 'Edit Yamaha MT-07, 2019' });
}

test.each([
  [0, ['Move down']],
  [1, ['Move up', 'Move down']],
  [2, ['Move up']],
])('the card at index %i offers screen readers %j', (index, expectedLabels) => {
  const { accessibilityActions } = renderCard(index).props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(expectedLabels);
});

test('the Move up action moves the bike to the previous index', () => {
  const onMove = jest.fn();
  fireEvent(renderCard(2, onMove), 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } });
  expect(onMove).toHaveBeenCalledWith(2, 1);
});
