import { expect, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/device/device-state';
import { test as browserTest } from './browser-test';
import type { TestPhone } from './test-phone';
import { createRider, type TestRider } from './test-rider';

/** Drives the Record screen and Ride Summary. */
class RecordPage {
  constructor(
    private readonly page: Page,
    private readonly phone: TestPhone,
  ) {}

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getStat(label: string) {
    return this.page.getByRole('group', { name: new RegExp(`^${label}:`) });
  }

  /** The number of points in each line on the map. */
  getLinePointCounts() {
    return this.page
      .locator('[data-line-id]')
      .evaluateAll((lines) => lines.map((line) => Number(line.getAttribute('data-point-count'))));
  }

  /** Opens the Record tab on a phone that has granted both location permissions, unless `device` says otherwise. */
  async openAs(rider: TestRider, device: Partial<DeviceState> = {}) {
    await this.phone.openAs(rider);
    const recordTab = this.page.getByRole('tab', { name: 'Record' });
    await recordTab.waitFor();
    await this.phone.setState({
      foregroundPermission: 'granted',
      backgroundPermission: 'granted',
      ...device,
    });
    await recordTab.click();
  }

  async startRide() {
    await this.getButton('Start').click();
    await this.getButton('Pause').waitFor();
  }

  async pauseRide() {
    await this.stopMoving();
    await this.getButton('Pause').click();
    await this.getButton('Resume').waitFor();
  }

  async finishRide() {
    await this.stopMoving();
    await this.getButton('Finish').click();
    await this.page.getByLabel('Title').waitFor();
  }

  /** Records 300 m in about `elapsedSeconds`, and ends on Ride Summary. */
  async recordRide({ elapsedSeconds = 120 } = {}) {
    await this.startRide();
    await this.advanceClock(elapsedSeconds - 15);
    await this.phone.travel({ distanceM: 300, speedMps: 30 });
    await this.finishRide();
  }

  /** Lets time pass with no fixes. */
  async advanceClock(seconds: number) {
    const { clockOffsetMs } = await this.phone.getState();
    await this.phone.setState({ clockOffsetMs: clockOffsetMs + seconds * 1000 });
  }

  /** Ends the background task, travels on unrecorded for five minutes, and launches the app again. */
  async relaunchAfterCrash() {
    await this.phone.setState({ isScreenLocked: true, isBackgroundTaskRunning: false });
    await this.phone.travel({ distanceM: 3000 });
    await this.phone.setState({ isScreenLocked: false });
    await this.page.goto('/');
  }

  /** Presses the button that opens the camera or library, and answers with `images`. */
  async addPhotos(buttonName: string, images: Buffer[]) {
    const pendingChooser = this.page.waitForEvent('filechooser');
    await this.getButton(buttonName).click();
    const files = images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
    await (await pendingChooser).setFiles(files);
  }

  /** At a standstill, Pause and Finish need no hold. */
  private async stopMoving() {
    await this.phone.standStill(5);
    await expect(this.getStat('Speed')).toHaveAccessibleName(/Speed: (0|–) /);
  }
}

export const test = browserTest.extend<{ rider: TestRider; record: RecordPage }>({
  rider: async ({ backend }, provide) => provide(await createRider(backend)),
  record: ({ page, phone }, provide) => provide(new RecordPage(page, phone)),
});
