import { expect, type Locator, type Page } from '@playwright/test';

import type { DevSettings } from '@/dev/settings';

type TabName = 'Today' | 'History' | 'Community' | 'Settings';
type Settings = Partial<DevSettings>;

const FAST_REPLAY_SPEED = 60;

/** Drives the dev entry in a browser the way that a person would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly testLogin: string,
  ) {}

  async open(settings: Settings = {}): Promise<void> {
    const initialSettings = {
      testLogin: this.testLogin,
      isPanelVisible: false,
      replaySpeed: FAST_REPLAY_SPEED,
      ...settings,
    };
    await this.page.addInitScript((json) => {
      localStorage['saywell-dev-settings'] ??= json;
    }, JSON.stringify(initialSettings));
    await this.page.goto('/');
    await expect(this.getButton(/^Sign in with/)).toBeVisible();
  }

  async configure(settings: Settings): Promise<void> {
    await this.page.evaluate(`window.saywellDev.set(${JSON.stringify(settings)})`);
  }

  async signIn(): Promise<void> {
    await this.press(/^Sign in with/);
    await expect(this.getButton('Record')).toBeVisible();
  }

  async signOut(): Promise<void> {
    await this.openTab('Settings');
    await this.press('Sign out');
    await this.getDialog().getByRole('button', { name: 'Sign out' }).click();
    await expect(this.getButton(/^Sign in with/)).toBeVisible();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Screens behind the current one stay mounted, so text is matched only where it is shown. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getDialog(): Locator {
    return this.page.getByRole('dialog');
  }

  getHistoryRows(): Locator {
    return this.getButton(/ · \d:\d\d/);
  }

  async press(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async expectBalance(balance: number): Promise<void> {
    const text = balance.toLocaleString('en-US');
    await expect(this.getButton(`${text} tokens`)).toContainText(text);
  }

  /** From the countdown, replays the sample and holds it at `durationSec`. */
  async recordUntil(durationSec: number): Promise<void> {
    await this.configure({ replayLimitSec: durationSec });
    await this.press('Start now');
    const minutes = Math.floor(durationSec / 60);
    const seconds = String(durationSec % 60).padStart(2, '0');
    await expect(this.page.getByRole('timer')).toHaveText(`${minutes}:${seconds}`);
  }

  async saveRecording(): Promise<void> {
    await this.press('Save');
    await expect(this.getButton('Export audio')).toBeVisible();
  }

  /** From Today, records and saves a take, and ends on its reflection. */
  async saveTake(durationSec = 70): Promise<void> {
    await this.press('Record');
    await this.recordUntil(durationSec);
    await this.saveRecording();
  }

  /** From a reflection. */
  async shareTake(): Promise<void> {
    await this.press('Share anonymously');
    await this.page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
    await this.press('Share take');
    await expect(this.getText('Shared anonymously with the community.')).toBeVisible();
  }

  /** From Today, and back to it. */
  async buyAnnualPlan(): Promise<void> {
    await this.press(/^[\d,]+ tokens$/);
    await this.press('Continue with Annual');
    await expect(this.getText(/^Pro, paid until/)).toBeVisible();
    await this.press('Back');
  }

  /** From a tab; ends on Today. */
  async turnOnCloudMode(): Promise<void> {
    await this.openTab('Settings');
    await this.page.getByRole('switch', { name: 'Cloud reflections' }).click();
    await this.press('Agree and turn on');
    await expect(this.getDialog()).toBeHidden();
    await this.openTab('Today');
  }

  /** From a tab; ends on Today. */
  async selectHinglish(): Promise<void> {
    await this.openTab('Settings');
    await this.press(/^Language/);
    await this.page.getByLabel('I practise in').selectOption('Hinglish');
    await this.press('Save');
    await this.openTab('Today');
  }

  /** From a tab; ends on Settings. */
  async deleteAllHistory(): Promise<void> {
    await this.openTab('Settings');
    await this.press('Delete all history');
    await this.page.getByLabel('Type “delete” to confirm').fill('  DELETE ');
    await this.press('Delete everything');
    await expect(this.getDialog()).toBeHidden();
  }
}
