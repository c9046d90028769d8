import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createStore } from 'zustand';
import { RuntimeContext } from '../app-shell/runtime-context';
import { PhotoGallery } from './PhotoGallery';

jest.useFakeTimers();

const PAGE_SIZE = { width: 400, height: 700 };
const PHOTOS = ['a', 'b', 'c'].map((id) => ({ id, url: `file:///${id}.jpg` }));
const runtime = { services: {}, sessionStore: { state: createStore(() => ({ session: null })) } };

function renderGallery(photos) {
  const callbacks = { onClose: jest.fn(), onDelete: jest.fn() };
  render(
    <RuntimeContext value={runtime}>
      <PhotoGallery photos={photos} initialIndex={0} {...callbacks} />
    </RuntimeContext>,
  );
  fireEvent(screen.getByTestId('photo-pager'), 'layout', { nativeEvent: { layout: PAGE_SIZE } });
  return callbacks;
}

function swipeToPhoto(index) {
  fireEvent.scroll(screen.UNSAFE_getByType(FlatList), {
    nativeEvent: { contentOffset: { x: index * PAGE_SIZE.width, y: 0 } },
  });
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('updates the counter after a swipe', () => {
  renderGallery(PHOTOS);
  swipeToPhoto(2);
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('deletes nothing if the confirmation is cancelled', () => {
  const { onDelete } = renderGallery(PHOTOS);
  pressButton('Delete photo');
  pressButton('Cancel');
  expect(onDelete).not.toHaveBeenCalled();
});

it('closes after deleting the last photo', () => {
  const { onClose } = renderGallery(PHOTOS.slice(0, 1));
  pressButton('Delete photo');
  pressButton('Delete');
  expect(onClose).toHaveBeenCalled();
});
