import { AppState } from 'react-native';

import { appState } from '../appState';

function subscribeToAppState() {
  const listener = jest.fn();
  const remove = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  AppState.currentState = 'active';
  const unsubscribe = appState.subscribe(listener);
  return { listener, remove, unsubscribe, emitStatus: addEventListener.mock.lastCall[1] };
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports status %s as isForeground %s', (status, expected) => {
  AppState.currentState = status;

  expect(appState.isForeground()).toBe(expected);
});

it('notifies once for each move between foreground and background', () => {
  const { listener, emitStatus } = subscribeToAppState();

  for (const status of ['inactive', 'background', 'inactive', 'active']) emitStatus(status);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes its listener on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeToAppState();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
