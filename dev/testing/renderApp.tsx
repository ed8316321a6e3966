import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import type { DevSettings } from '@/dev/settings';

import { createTestServices, type TestServices } from './createTestServices';
import { flushWork, TestApp } from './testApp';

type TabName = 'Today' | 'History' | 'Community' | 'Settings';

/** Query results reach React through zero-delay timers, and one can start the next request. */
const TIMER_ROUND_COUNT = 3;

/** Runs `action`, then all work that it starts and that needs no delay. Needs fake timers. */
export async function runAndFlush(action: () => unknown = () => {}): Promise<void> {
  await act(async () => void (await action()));
  for (let round = 0; round < TIMER_ROUND_COUNT; round += 1) {
    await act(async () => {
      await flushWork();
      await jest.advanceTimersByTimeAsync(1);
    });
  }
}

export function advanceTimers(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services: TestServices): Promise<void> {
  render(<AppRoot services={services} />);
  await runAndFlush();
}

/** Signs in, lets `prepare` store data without the screens, then launches the app on Today. */
export async function renderSignedInApp(
  prepare?: (app: TestApp) => unknown,
  services = createTestServices(),
): Promise<TestServices> {
  const app = await TestApp.signIn(services);
  await prepare?.(app);
  await flushWork();
  app.session.dispose();
  await renderApp(services);
  return services;
}

export function changeSettings(
  services: TestServices,
  changes: Partial<DevSettings>,
): Promise<void> {
  return runAndFlush(() => services.settings.setState(changes));
}

export function setForeground(services: TestServices, isForeground: boolean): Promise<void> {
  return runAndFlush(() => services.lifecycle.setForeground(isForeground));
}

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

/** Presses the last match, since a sheet's button can share its label with the row that opens it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const controls = screen.getAllByLabelText(label);
  await runAndFlush(() => fireEvent.press(controls[controls.length - 1]));
}

export function openTab(name: TabName): Promise<void> {
  return pressControl(name);
}

export function enterText(label: string | RegExp, text: string): Promise<void> {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
