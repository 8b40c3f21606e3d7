import { APP_URL } from '@mennyi/dev/support/browser';
import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** On one line, and without icons. */
export const plain = (text: string): string => text.replace(/[\s\p{Private_Use}]+/gu, ' ').trim();

const factsIn = (row: string): string[] => row.toLowerCase().split(/[:,] | · /);

/** Uses the app as a person does: by the roles and names of its controls. */
export class Phone {
  /** What the page threw or logged as an error. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.setDefaultTimeout(30_000);
    page.on('pageerror', error => this.errors.push(error.message));
    page.on('console', message => {
      // Chromium itself logs each request that a test makes fail.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.errors.push(message.text());
      }
    });
  }

  /** Starts the app, or restarts it. With a `mennyi://` link, as if that had been tapped. */
  async launch(link = 'mennyi://'): Promise<void> {
    if (this.page.url().startsWith(APP_URL)) {
      // Nobody closes an app within the milliseconds that its last write takes.
      await this.page.waitForTimeout(750);
    }
    await this.page.goto(link.replace('mennyi:/', APP_URL));
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  /** The last match, since a sheet comes after the screen that it covers. */
  control(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  tap(name: Name, role?: Role): Promise<void> {
    return this.control(name, role).click();
  }

  /** Two quick taps on the same spot, near the button's right end, whatever is there by the second. */
  async doubleTap(name: Name): Promise<void> {
    await this.control(name).hover();
    await this.control(name).evaluate(async button => {
      const { right, top, height } = button.getBoundingClientRect();
      for (const pauseMs of [150, 600]) {
        (document.elementFromPoint(right - 30, top + height / 2) as HTMLElement).click();
        await new Promise(resolve => setTimeout(resolve, pauseMs));
      }
    });
  }

  /** Taps a button that closes the open sheet. */
  async finishSheet(name: Name, role: Role = 'button'): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole(role, { name, exact: true }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  field(label: string): Locator {
    return this.control(new RegExp(`^${label}`), 'textbox');
  }

  type(label: string, text: string): Promise<void> {
    return this.field(label).fill(text);
  }

  openTab(name: 'Calculator' | 'Saved' | 'Updates'): Promise<void> {
    return this.tap(new RegExp(`^${name}`), 'tab');
  }

  async enterTrip(minutes: number, km: number): Promise<void> {
    await this.type('Days', '0');
    await this.type('Hours', '0');
    await this.type('Minutes', String(minutes));
    await this.type('Distance', String(km));
  }

  async calculate(minutes: number, km: number): Promise<void> {
    await this.enterTrip(minutes, km);
    await this.tap('Calculate');
    await this.control('Longer trip').waitFor();
  }

  async saveAs(name: string, timesPerMonth = 0): Promise<void> {
    await this.tap('Save journey');
    await this.type('Name', name);
    await this.type('Times a month', String(timesPerMonth));
    await this.finishSheet('Save');
  }

  async compareLonger(minutes: number, km: number): Promise<void> {
    await this.tap('Longer trip');
    await this.type('Extra minutes', String(minutes));
    await this.type('Extra km', String(km));
    await this.finishSheet('Compare');
  }

  async checkForUpdate(): Promise<void> {
    await this.openTab('Updates');
    await this.tap('Check now');
  }

  async applyUpdate(): Promise<void> {
    await this.tap('Apply');
    await this.expectNo('New prices start after Apply');
  }

  /** The rows of Results that are drawn, from the top. */
  async rows(): Promise<string[]> {
    const rows = await this.page.getByRole('button', { name: /\d\sHUF/ }).allInnerTexts();
    return rows.map(row => row.split('\n').map(plain).filter(Boolean).join(', '));
  }

  async text(): Promise<string> {
    return plain(await this.page.innerText('body'));
  }

  async expectText(...texts: string[]): Promise<void> {
    await eventually(async () => {
      const shown = await this.text();
      texts.forEach(text => expect(shown).toContain(text));
    });
  }

  async expectNo(text: string): Promise<void> {
    await eventually(async () => expect(await this.text()).not.toContain(text));
  }

  /** Each row must hold its facts: "Cheapest: Hatch, 2,800 HUF". */
  async expectRows(...wanted: string[]): Promise<void> {
    await eventually(async () => {
      expect((await this.rows()).map(factsIn)).toEqual(
        wanted.map((row): unknown => expect.arrayContaining(factsIn(row))),
      );
    });
  }
}

/** Repeats a check until it passes, since a screen follows a tap by a moment. */
export async function eventually(check: () => Promise<void>): Promise<void> {
  const deadline = Date.now() + 20_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, 50));
    }
  }
}
