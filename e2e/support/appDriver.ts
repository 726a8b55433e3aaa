import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import type { CheckType, PhotoCheckType } from '@/domain/common/check';
import type { Language } from '@/domain/settings/settings';
import { TREAD_ZONES, type TirePosition } from '@/domain/tire/tire';
import { createLocalizer } from '@/i18n/localizer';

const LAUNCH_TIMEOUT_MS = 120_000;

export function getSamplePath(type: PhotoCheckType, name: string): string {
  return path.join(__dirname, '../../dev/samples', type, `${name}.jpg`);
}

/** The user's actions in the development entry, by role and visible text. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = createLocalizer({ language, depthUnit: 'mm' }).t;
  }

  /** `query` holds the development entry's URL parameters. */
  async launchApp(query = '') {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async launchToGarage(query = '') {
    await this.launchApp(query);
    await this.tapButton(this.t('onboarding.accept'));
  }

  /** Ends on Vehicle Detail. */
  async launchWithVehicle(query = '', nickname = 'Blue hatch') {
    await this.launchToGarage(query);
    await this.addVehicle(nickname);
  }

  getButton(name: string | RegExp) {
    // A sheet is last in the document, and covers any button of the same name.
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name });
  }

  /** Matches only the screen in front: those behind it are hidden from accessibility. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Taps the first card or row that contains `text`. */
  tapRow(text: string) {
    return this.page.getByRole('button', { name: text }).first().click();
  }

  chooseOption(name: string) {
    return this.page.getByRole('radio', { name }).last().click();
  }

  openTab(tab: 'garage' | 'history' | 'settings') {
    return this.page.getByRole('tab', { name: this.t(`${tab}.title`) }).click();
  }

  async goBack(screenCount = 1) {
    for (let index = 0; index < screenCount; index++) await this.tapButton(this.t('common.back'));
  }

  async addVehicle(nickname: string) {
    await this.tapButton(this.t('vehicle.add'));
    await this.getField(this.t('vehicle.nickname')).fill(nickname);
    await this.tapButton(this.t('vehicle.save'));
    await expect(this.getHeading(nickname)).toBeVisible();
  }

  startCheck(type: CheckType) {
    return this.tapRow(this.t(`vehicle.startCheck.${type}`));
  }

  async waitUntilRecorded(durationS: number) {
    const readElapsedS = async () => Number(await this.getText(/^\d+\.\d$/).textContent());
    await expect
      .poll(readElapsedS, { intervals: [100], timeout: 60_000 })
      .toBeGreaterThanOrEqual(durationS);
  }

  async recordEngine(durationS: number) {
    await this.tapButton(this.t('engineCapture.start'));
    await this.waitUntilRecorded(durationS);
    await this.tapButton(this.t('engineCapture.stop'));
  }

  async chooseFiles(buttonText: string, files: Parameters<Page['setInputFiles']>[1]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapRow(buttonText);
    await (await fileChooser).setFiles(files);
  }

  async downloadFile(buttonText: string) {
    const download = this.page.waitForEvent('download');
    await this.tapRow(buttonText);
    return download;
  }

  /** `depths` holds one value, or those of the three zones. Ends outside the measuring flow. */
  async fillGaugeSheet(depths: string[]) {
    const hasZones = depths.length > 1;
    await this.chooseOption(this.t('tire.methods.gauge'));
    await this.chooseOption(this.t(`measure.grooveModes.${hasZones ? 'three' : 'one'}`));
    const labels = hasZones
      ? TREAD_ZONES.map((zone) => this.t(`tire.zones.${zone}`))
      : [this.t('measure.depth')];
    for (const [index, label] of labels.entries()) await this.getField(label).fill(depths[index]);

    const nextButton = this.getButton(this.t('measure.saveAndNext'));
    if (await nextButton.isHidden()) return this.tapButton(this.t('common.save'));
    await nextButton.click();
    await expect(this.getField(labels[0])).toBeEmpty();
    await this.tapButton(this.t('common.close'));
  }

  async enterGaugeValues(position: TirePosition, depths: string[]) {
    await this.chooseOption(this.t(`tire.positions.${position}`));
    await this.tapButton(this.t('tireCapture.enterGauge'));
    await this.fillGaugeSheet(depths);
  }

  analyzePhotos(type: PhotoCheckType, count: number) {
    return this.tapButton(this.t(`${type}Capture.analyze`, { count }));
  }

  async waitForReport() {
    await expect(this.getButton(this.t('sharing.title'))).toBeVisible();
  }

  /** Goes from Vehicle Detail to a complete tire report, confirming an implausible `odometer`. */
  async runGaugeCheck(depthsByPosition: Partial<Record<TirePosition, string[]>>, odometer = '') {
    const entries = Object.entries(depthsByPosition) as [TirePosition, string[]][];
    await this.startCheck('tire');
    for (const [position, depths] of entries) await this.enterGaugeValues(position, depths);
    await this.getField(this.t('odometer.label')).fill(odometer);
    await this.analyzePhotos('tire', entries.length);
    const confirmButton = this.getButton(this.t('odometer.useReading'));
    await expect(confirmButton.or(this.getButton(this.t('sharing.title')))).toBeVisible();
    if (await confirmButton.isVisible()) await confirmButton.click();
    await this.waitForReport();
  }

  listMediaFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const requests = await (await caches.open('files')).keys();
      return requests
        .map(({ url }) => url)
        .filter((url) => url.includes('/documents/media/'))
        .sort();
    });
  }
}
