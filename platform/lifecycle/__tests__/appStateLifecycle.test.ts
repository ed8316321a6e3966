import { appStateLifecycle } from '../appStateLifecycle';
import { emitAppState } from './emitAppState';

test('reports background and foreground, but not a system dialog', () => {
  const listener = jest.fn();
  appStateLifecycle.subscribe(listener);

  emitAppState('inactive');
  emitAppState('background');
  emitAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
