import { Platform } from 'react-native';

import { deviceModules } from './native';
import { audioModules, AudioSystem } from './native/audio';
import { Device } from './native/device';
import { EventEmitter } from './native/sharedObject';

// The native stand-ins of `make phone`, for Jest: the libraries' own JavaScript runs over them here too.

export const device = new Device(Platform.OS);

export const host = {
  device,
  bytesRead: 0,
  now: () => Date.now(),
  after: (ms, task) => void (ms > 0 ? setTimeout(task, ms) : Promise.resolve().then(task)),
  emit: (module, event, payload) => nativeModules[module].emit(event, payload),
  /** Spy on it to keep a system prompt or picker open. */
  async cover() {},
};

export const audio = new AudioSystem(host);

export const nativeModules = Object.fromEntries(
  Object.entries({ ...deviceModules(host), ...audioModules(audio) }).map(([name, standIn]) => [
    name,
    Object.defineProperties(new EventEmitter(), Object.getOwnPropertyDescriptors(standIn)),
  ]),
);

/** In place, because the stand-ins hold on to the device's parts. */
export function resetDevice() {
  Object.assign(audio, new AudioSystem(host));
  for (const [name, fresh] of Object.entries(new Device(Platform.OS))) {
    if (device[name]?.clear) device[name].clear();
    else if (Array.isArray(fresh)) device[name].length = 0;
    else device[name] = fresh;
  }
}

/** Every file in the app's cache and temporary folders. */
export const temporaryPaths = () =>
  [...new Set([device.files.cache, device.files.temporary])].flatMap((folder) => device.files.walk(folder));

export const temporaryTexts = () =>
  temporaryPaths().map((path) => Buffer.from(device.files.read(path)).toString());
