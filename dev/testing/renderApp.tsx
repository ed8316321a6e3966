import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import type { DevSettings } from '@/dev/settings';

import { createTestServices, type TestServices } from './createTestServices';
import { installFakeTimers } from './fakeTimers';
import { flushWork, TestApp } from './testApp';

type TabName = 'Today' | 'History' | 'Community' | 'Settings';

/** Query results reach React through zero-delay timers, and one can start the next request. */
const TIMER_ROUND_COUNT = 3;

/** Monday 11 January 2027, 09:00 local time: the day of `TEST_PROMPT`. */
const START_TIME = new Date(2027, 0, 11, 9);

/** Longer than a screen transition or a sheet's exit. */
const TRANSITION_DURATION_MS = 1000;

let commitCount = 0;

/** Installs a fake clock at `START_TIME`, and fails any test that logs an error or a warning. */
export function setUpScreenTests(): void {
  const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  beforeEach(() => {
    jest.clearAllMocks();
    installFakeTimers();
    jest.setSystemTime(START_TIME);
  });
  afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));
}

/** A phone cannot render a string outside `<Text>`, but the test renderer accepts one. */
function findStringsOutsideText(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findStringsOutsideText);
  if (node === null || node.type === 'Text') return [];
  return (node.children ?? []).flatMap(findStringsOutsideText);
}

/** Runs `action`, then all work that it starts and that needs no delay. */
export async function runAndFlush(action: () => unknown = () => {}): Promise<void> {
  await act(async () => void (await action()));
  for (let round = 0; round < TIMER_ROUND_COUNT; round += 1) {
    await act(async () => {
      await flushWork();
      await jest.advanceTimersByTimeAsync(1);
    });
  }
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
}

export function advanceTimers(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function finishTransitions(): Promise<void> {
  return advanceTimers(TRANSITION_DURATION_MS);
}

export async function renderApp(services: TestServices): Promise<void> {
  render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <AppRoot services={services} />
    </Profiler>,
  );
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

/** Opens the latest take that `prepare` stored; by default one of 70 s. */
export async function renderReflection(
  prepare = (app: TestApp): Promise<unknown> => app.saveTake(),
): Promise<TestServices> {
  const services = await renderSignedInApp(prepare);
  await pressControl(/^Your take today/);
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
  await runAndFlush(() => void fireEvent.press(controls[controls.length - 1]));
}

export function openTab(name: TabName): Promise<void> {
  return pressControl(name);
}

export function enterText(label: string | RegExp, text: string): Promise<void> {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function getAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

/** Counts React commits anywhere in the app over `frameCount` separate calls of `runFrame`. */
export async function countCommits(
  frameCount: number,
  runFrame: (frameIndex: number) => unknown,
): Promise<number> {
  const initialCount = commitCount;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await act(async () => void (await runFrame(frameIndex)));
  }
  return commitCount - initialCount;
}
