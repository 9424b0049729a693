import { recordKey } from '@journal/storage';

import { CloudError } from '../../src';
import { TestDevice } from '../../src/testing';

class Killed extends Error {}

/** One of a user's phones, and what can befall it. It tells the ledger what each mishap destroys. */
export class Phone {
  /** Ledger entries that were saved here, and that no sync has yet called done. */
  unsynced = new Set();
  /** Of those, the ones saved on a full disk, which may have no spare. */
  unspared = new Set();
  drafts = new Map();
  clockSkewDays = 0;
  backup = null;

  constructor(world) {
    this.world = world;
    this.device = new TestDevice(world.newId());
  }

  isFull = () => this.device.disk.capacity < Infinity;
  keepDraft = (kind, id, draft) => this.drafts.set(kind + id, draft);

  takeDraft(kind, id) {
    const draft = this.drafts.get(kind + id);
    this.drafts.delete(kind + id);
    return draft;
  }

  async restart() {
    await this.device.start();
    await this.device.audit();
  }

  async takeBackup() {
    await this.device.idle();
    const { values, folders } = this.device.disk;
    const files = [...folders].map(([id, folder]) => [id, [...folder]]);
    this.backup = { values: [...values], files, unsynced: new Set(this.unsynced) };
  }

  /** The same iPhone keeps its id. Android's cloud backup may come without the files. */
  async rollBack({ sameId, withFiles }) {
    const { backup, device } = this;
    await this.erase((entry) => withFiles && backup.unsynced.has(entry));
    for (const [key, text] of backup.values) device.disk.values.set(key, text);
    for (const [id, files] of withFiles ? backup.files : []) device.disk.folders.set(id, new Map(files));
    if (!sameId) device.deviceId = this.world.newId();
    // The backup may have been taken before an entry had its spare.
    for (const entry of this.unsynced) this.unspared.add(entry);
    await this.restart();
  }

  async replace() {
    await this.erase();
    this.device.deviceId = this.world.newId();
    await this.restart();
  }

  /** Both platforms empty the key-value store when it is corrupt. With `id`, only that row is damaged. */
  async wipeStore(id) {
    await this.device.idle();
    const { values } = this.device.disk;
    if (id) values.set(recordKey(id), '{"format":2,"wri');
    else values.clear();
    this.world.ledger.markDestroyed(this, (entry) => !this.unspared.has(entry));
    this.drafts.clear();
    await this.restart();
  }

  /** The app is killed after `life` cloud calls and disk writes. `meanwhile` runs around each cloud call. */
  async sync(life = Infinity, meanwhile = () => undefined) {
    const { device, world } = this;
    const saved = [...this.unsynced];
    const spend = () => {
      if (life-- <= 0) throw new Killed();
    };
    device.disk.before = ({ kind }) => kind === 'write' && spend();
    const folder = world.cloud.seenFrom(device.disk, () => (spend(), meanwhile()));
    const backlog = await device.sync(folder).catch((error) => {
      if (life >= 0 && !(error instanceof CloudError)) throw error;
    });
    await device.idle();
    device.disk.before = () => undefined;
    if (life < 0) return this.restart();

    // Stricter than the status line, which also waits for other devices' damaged files.
    const done = backlog && !backlog.sending && !backlog.receiving && !backlog.unreadable;
    if (done) world.ledger.markSynced(this, saved);
    return backlog;
  }

  async erase(survives) {
    await this.device.idle();
    this.world.cloud.dropOutbox(this.device.disk);
    this.world.ledger.markDestroyed(this, survives);
    this.device.disk.reset();
    this.drafts.clear();
  }
}
