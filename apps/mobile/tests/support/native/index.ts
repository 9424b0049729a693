import { asyncStorage } from './asyncStorage';
import { billing } from './billing';
import { calendar } from './calendar';
import { cloud } from './cloud';
import { crypto } from './crypto';
import type { Host, StandIns } from './device';
import { fileSystem } from './fileSystem';
import { imageManipulator } from './imageManipulator';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { widgets } from './widgets';

/** The stand-ins that need nothing but the device. */
export const deviceModules = (host: Host): StandIns =>
  Object.assign(
    {},
    ...[
      asyncStorage,
      billing,
      calendar,
      cloud,
      crypto,
      fileSystem,
      imageManipulator,
      notifications,
      pickers,
      sharing,
      widgets,
    ].map((create) => create(host)),
  );
