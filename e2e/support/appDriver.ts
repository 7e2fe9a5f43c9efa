import type { Locale } from '@dayring/core/language/locale';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import type { PreviewControls } from '@dayring/dev/preview/previewWindow';
import { getI18n } from '@dayring/mobile/src/locales/i18n';
import { expect, type Locator, type Page } from '@playwright/test';

/** A Thursday. Unless a test says otherwise, the app's clock starts at 13:30 on it. */
export const TODAY = '2027-01-07';

interface OpenOptions {
  /** "none" starts before onboarding, "empty" has only the sample profile, and a number is days of sample diary. */
  diary?: 'none' | 'empty' | number;
  /** Local time, such as `2027-01-07T09:41`. */
  time?: string;
  /** Written before the app starts. */
  records?: RecordChange[];
  /** Runs before the app starts, to set up the stand-ins. */
  beforeStart?: () => Promise<unknown>;
}

/** Drives the browser preview as a user, and its stand-ins as the dev panel would. */
export class AppDriver {
  /** Translates into the language of the test: `app.t('food:addFood')`. */
  readonly t: ReturnType<typeof getI18n>['t'];

  constructor(
    readonly page: Page,
    readonly locale: Locale = 'en',
  ) {
    this.t = getI18n(locale).t;
  }

  async open({
    diary = 'empty',
    time = `${TODAY}T13:30`,
    records = [],
    beforeStart,
  }: OpenOptions = {}): Promise<void> {
    await this.page.addInitScript(() => (window.isDayringStartDeferred = true));
    // A dev server must not reload the page in the middle of a test.
    await this.page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await this.page.goto('/');

    await this.setTime(time);
    if (diary === 'empty') await this.control((controls) => controls.skipOnboarding());
    if (typeof diary === 'number')
      await this.control((controls, dayCount) => controls.loadSampleDiary(dayCount), diary);
    if (records.length > 0)
      await this.control((controls, changes) => controls.writeRecords(changes), records);
    await beforeStart?.();
    await this.startApp();
  }

  /** Kills the app and starts it again, at a deep link's path if one is given. */
  async restart(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.startApp();
  }

  /** Runs `action` in the page, so it can use only its arguments. */
  async control<Result, Argument = undefined>(
    action: (controls: PreviewControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const controls = await this.page.evaluateHandle(() => window.dayring);
    return controls.evaluate(action as (controls: PreviewControls, argument: unknown) => Result, argument);
  }

  /** Sets the app's clock to a local time, such as `2027-01-07T09:41`. */
  async setTime(time: string): Promise<void> {
    await this.control(
      ({ services }, localTime) => services.clock.setNow(new Date(localTime).getTime()),
      time,
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Returns the topmost sheet. */
  getSheet(): Locator {
    return this.page.getByRole('dialog').last();
  }

  /** Presses a button. Where a sheet repeats a name, its button is the one pressed. */
  async press(name: string | RegExp): Promise<void> {
    await this.getButton(name).last().click();
  }

  /** Presses the first row or card whose text includes `text`. */
  async pressRow(text: string): Promise<void> {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async choose(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async search(text: string): Promise<void> {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async openTab(name: 'Home' | 'Food' | 'Workouts' | 'Arena' | 'Me'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true }).click();
  }

  async goBack(): Promise<void> {
    await this.press(this.t('back'));
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  private async startApp(): Promise<void> {
    await this.control((controls) => controls.startApp());
    await expect(this.page.getByRole('button').first()).toBeVisible();
    await expect(this.page.getByTestId('launch-screen')).toBeHidden();
  }
}
