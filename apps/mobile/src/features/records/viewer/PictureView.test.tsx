import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal, StyleSheet } from 'react-native';

import { PictureView } from './PictureView';

function holdPhone(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

function sizeOfPicture() {
  const { width, height, transform } = StyleSheet.flatten(screen.getByLabelText('Blood test').props.style);
  return {
    decodedPixels: Math.round(Math.max(width, height) * 3),
    shown: [width, height].map((side) => Math.round(side * transform[0].scale)),
  };
}

test('an enlarged photo is decoded in full and fills the window, however the phone is held', () => {
  jest.useFakeTimers();
  holdPhone(390, 844);
  render(<PictureView uri="file:///report.jpg" title="Blood test" onUnreadable={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Enlarge Blood test' }));
  expect(sizeOfPicture()).toEqual({ decodedPixels: 4096, shown: [390, 844] });

  holdPhone(844, 390);
  expect(sizeOfPicture()).toEqual({ decodedPixels: 4096, shown: [844, 390] });
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
