import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** A double tap whose second press arrives before the screen has rendered again. */
export async function pressTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}
