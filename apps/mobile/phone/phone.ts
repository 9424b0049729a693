import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import type { Script } from 'node:vm';

import { epochMsAt, PRODUCT_IDS } from '@journal/core';

import { releaseBundle } from './runtime/bundle';
import { RunningApp, type Launch } from './runtime/runningApp';
import { isControl, isDisabled, nameOf, reachable, textsOn } from './ui/controls';
import { scrollAndAim, type Aim } from './ui/hitTest';
import { layoutFaults } from './ui/layoutFaults';
import { swipeBack, touch, type Finger } from './ui/touch';
import { isTextInput, type View } from './ui/view';
import { APP } from '../scripts/checks/project';
import { Device, type NotificationRequest, type Platform } from '../tests/support/native/device';
import { responseTo } from '../tests/support/native/notifications';

/** A whole accessible name, or a pattern for it. */
type Name = string | RegExp;

/** What starts the app, other than its icon. */
interface Cause {
  path?: string;
  tapped?: NotificationRequest;
  task?: Launch['task'];
}

const { exp: appConfig } = createRequire(`${APP}/`)('expo/config').getConfig(APP, { skipPlugins: true });
/** Longer than a double tap, which the app ignores, and than a sheet takes to rise. */
const BETWEEN_TAPS_MS = 700;
const PATIENCE_MS = 12_000;

const matches = (name: Name, text: string): boolean =>
  typeof name === 'string' ? text === name : name.test(text);

/** A phone in a test's hands. Every step fails on a logged error, and on a control that is out of reach. */
export class Phone {
  readonly device: Device;
  bundle: Script;
  private running: RunningApp | null = null;
  private timeWhileClosed = Date.parse('2027-01-06T12:00:00Z');
  private readonly faults: unknown[] = [];

  constructor(platform: Platform) {
    this.device = new Device(platform);
    this.bundle = releaseBundle(platform);
  }

  get app(): RunningApp {
    assert.ok(this.running, 'The app is not running');
    return this.running;
  }

  /** The store's account holds Pro, which the app learns when it next asks. */
  ownPro(): void {
    this.device.purchases.push({
      productId: PRODUCT_IDS.lifetime,
      token: 'owned',
      state: 'purchased',
      acknowledged: true,
    });
  }

  /** Sets the clock of a phone whose app is closed, in the phone's zone. */
  setDate(day: string, time = '12:00'): void {
    assert.equal(this.running, null, 'Kill the app before moving the date');
    this.timeWhileClosed = epochMsAt(this.device.zone, day, time);
  }

  /** Starts a process, whose bundle runs at the next wait. */
  start({ path, task, tapped }: Cause = {}): RunningApp {
    this.kill();
    this.device.tapped = tapped ?? null;
    const url = path ? `${appConfig.scheme}://${path}` : null;
    const onFault = (fault: unknown): void => void this.faults.push(fault);
    const launch = {
      bundle: this.bundle,
      appConfig,
      startedAt: this.timeWhileClosed,
      url,
      onFault,
      task,
    };
    this.running = new RunningApp(this.device, launch);
    return this.running;
  }

  /** A cold start, from the icon or from a link. */
  async launch(path?: string): Promise<void> {
    this.start({ path });
    await this.wait(BETWEEN_TAPS_MS);
  }

  kill(): void {
    if (!this.running) return;
    this.timeWhileClosed = this.running.now();
    this.running.loop.stop();
    this.running.surface.free();
    this.running = null;
  }

  async tapNotification(tapped: NotificationRequest): Promise<void> {
    this.device.notifications.delete(tapped.identifier);
    const response = this.running && responseTo(this.device, tapped, this.running.now());
    if (response) this.app.emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', response);
    else this.start({ tapped });
    await this.wait(BETWEEN_TAPS_MS);
  }

  /** Follows a link into the running app. */
  async open(path: string): Promise<void> {
    const url = `${appConfig.scheme}://${path}`;
    this.app.emitDeviceEvent('url', { url });
    this.app.emit('ExpoLinking', 'onURLReceived', { url });
    await this.wait(BETWEEN_TAPS_MS);
  }

  /** Goes to the home screen for a while, and returns. */
  async leaveFor(ms: number): Promise<void> {
    if (this.device.platform === 'ios') this.app.become('inactive');
    this.app.become('background');
    await this.wait(ms);
    this.app.become('active');
    await this.wait(BETWEEN_TAPS_MS);
  }

  /** Android's Back, or the swipe from the edge on iOS. */
  async back(): Promise<void> {
    if (this.device.platform === 'android') this.app.emitDeviceEvent('hardwareBackPress');
    else swipeBack(this.app.surface);
    await this.wait(BETWEEN_TAPS_MS);
  }

  async wait(ms: number): Promise<void> {
    await this.app.loop.advance(ms);
    const [fault] = this.faults.splice(0);
    if (fault !== undefined) assert.fail(`The app logged: ${(fault as Error).stack ?? fault}`);
  }

  texts(): string[] {
    return textsOn(this.app.surface.root);
  }

  shows(text: Name): boolean {
    return this.texts().some((shown) => (typeof text === 'string' ? shown.includes(text) : text.test(shown)));
  }

  /** Waits for words to be on the screen, and checks that screen's layout. */
  async see(text: Name): Promise<void> {
    await this.until(() => this.shows(text) || `${text} is not shown`);
    this.checkLayout();
  }

  control(name: Name): View | undefined {
    return this.controls().find((view) => matches(name, nameOf(view)));
  }

  private controls(): View[] {
    return reachable(this.app.surface.root).filter(isControl);
  }

  checkLayout(): void {
    const faults = layoutFaults(this.app.surface.root, this.device.screen);
    assert.ok(faults.length === 0, `${faults.join('\n')}\nOn the screen: ${this.texts().join(' | ')}`);
  }

  /** Scrolls to a control, waits until nothing covers it, and puts a finger on it. */
  async touch(name: Name): Promise<Finger> {
    const { target, point } = await this.until(() => this.aimAt(name));
    this.checkLayout();
    return touch(this.app, target, point);
  }

  async hold(name: Name, ms: number): Promise<void> {
    const finger = await this.touch(name);
    await this.wait(ms);
    finger.lift();
    await this.wait(BETWEEN_TAPS_MS);
  }

  press(name: Name): Promise<void> {
    return this.hold(name, 50);
  }

  /** Replaces what a text box holds, as a paste does. */
  async type(name: Name, text: string): Promise<void> {
    await this.enter(name, text);
    await this.wait(BETWEEN_TAPS_MS);
  }

  /** The same, but the app only learns of it at the next wait. */
  async enter(name: Name, text: string): Promise<void> {
    const { target } = await this.until(() => this.aimAt(name));
    assert.ok(isTextInput(target.node), `${name} is not a text box`);
    const { maxLength, mostRecentEventCount } = target.node.props;
    target.typed = text.slice(0, (maxLength as number | undefined) ?? undefined);
    this.app.surface.send(target, 'topFocus');
    this.app.surface.send(target, 'topChange', {
      text: target.typed,
      eventCount: Number(mostRecentEventCount ?? 0) + 1,
    });
  }

  /** Where to touch a control, or why that cannot be done yet. */
  private aimAt(name: Name): Aim | string {
    const control = this.control(name);
    if (!control) return `No control is named ${name}, only ${this.controls().map(nameOf).join(' | ')}`;
    if (isDisabled(control)) return `${name} is disabled`;
    return scrollAndAim(this.app.surface, control) ?? `${name} is covered, or takes no touches`;
  }

  /** Lets time pass until `attempt` gives something other than a reason why not. */
  private async until<T>(attempt: () => T | string): Promise<T> {
    for (let waited = 0; ; waited += 100) {
      const result = attempt();
      if (typeof result !== 'string') return result;
      assert.ok(waited < PATIENCE_MS, `${result}\nOn the screen: ${this.texts().join(' | ')}`);
      await this.wait(100);
    }
  }
}
