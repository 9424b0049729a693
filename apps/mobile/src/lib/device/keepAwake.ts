import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastTag = 0;

/** Keeps the screen on until the returned function is called. A device that refuses only sleeps as usual. */
export function keepAwake(): () => void {
  const tag = `journal-${++lastTag}`;
  const activated = activateKeepAwakeAsync(tag);
  activated.catch(() => undefined);
  // A browser cannot release a lock that it has not granted yet.
  return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
