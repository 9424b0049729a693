import { addDays, BLANK_LETTER, isTombstone, nextRevision, sealLetter, withCycle } from '@journal/core';
import { buildDecision, countingIds, seededRandom } from '@journal/core/testing';

import { ACTIONS, on } from './actions';
import { UnreliableFolder } from './unreliableFolder';
import { CloudError } from '../../src';
import { partOf } from '../../src/cloudFormat';
import { TestDevice } from '../../src/testing';

const STEPS = 90;
const MOVES = Object.entries({
  sync: 16,
  create: 2,
  edit: 3,
  addCycle: 2,
  reschedule: 2,
  seal: 6,
  open: 5,
  review: 7,
  remove: 1,
  tag: 1,
  wait: 4,
  setClock: 1,
  restore: 1,
}).flatMap(([move, weight]) => Array(weight).fill(move));

// Most share one cloud file, so that devices contend for it.
const IDS = Array.from({ length: 1500 }, (_, number) => `decision-${number}`).filter(
  (id, number) => number < 2 || partOf(id) === partOf('decision-0'),
);

class Killed extends Error {}

/** Random use of one journal on three devices, and a record of what was written. */
export class History {
  /** By text: the decision, terms and photo that a letter was sealed with. */
  letters = new Map();
  /** By text: the decision of each review that nobody has corrected since. */
  reviews = new Map();
  opened = new Set();
  deleted = new Set();
  kills = 0;
  day = 0;
  newId = countingIds();
  unusedIds = [...IDS];

  constructor(root, seed) {
    this.random = seededRandom(seed);
    this.cloud = new UnreliableFolder(root, this.random);
  }

  pick = (items) => items[Math.floor(this.random() * items.length)];

  async play(check) {
    this.devices = await Promise.all(['a', 'b', 'c'].map((id) => new TestDevice(id).start()));
    this.skews = new Map(this.devices.map((device) => [device, 0]));
    await this.create(this.devices[0]);
    for (let step = 0; step < STEPS; step++) {
      const [device, move] = [this.pick(this.devices), this.pick(MOVES)];
      await (this[move] ? this[move](device) : this.change(device, move));
      this.cloud.drift();
      check(device);
    }
  }

  context(device) {
    return {
      ...on(device.deviceId, addDays('2027-01-06', this.day + this.skews.get(device))),
      newId: this.newId,
    };
  }

  wait = () => (this.day += 12);
  setClock = (device) => this.skews.set(device, this.pick([0, 0, -400, -3, 35, 365]));

  /** A backup comes back on a new phone. */
  async restore(device) {
    device.deviceId = this.newId();
    await device.start();
  }

  async create(device) {
    const id = this.unusedIds.shift();
    if (id) await device.save(buildDecision({ id, on: this.context(device).now.day }, this.newId));
  }

  async remove(device) {
    const id = this.pick(device.view().decisions)?.id;
    if (!id || this.random() < 0.6) return;
    await device.save({ id, deletedAt: this.context(device).now.instant });
    this.deleted.add(id);
  }

  tag(device) {
    const [id, deleted] = [this.pick(['x', 'y', 'z']), this.random() < 0.2];
    return device.changeLibrary((library) => {
      const held = library.tags.find((tag) => tag.id === id);
      if (held?.deleted) return library;
      const tag = {
        id,
        name: this.newId(),
        deleted,
        revision: nextRevision(held?.revision ?? {}, device.deviceId),
      };
      return { ...library, tags: [...library.tags.filter((other) => other !== held), tag] };
    });
  }

  /** Looks for a decision and cycle that the rules allow it on. */
  async change(device, action) {
    for (let tries = 0; tries < 5; tries++) if (await this.tryChange(device, action)) return;
  }

  tryChange(device, action) {
    const id = this.pick(device.view().decisions)?.id;
    const [word, place] = [`<${this.newId()}>`, this.pick([0, 1, 2, 3])];
    return device.transact(async (transaction) => {
      const before = id && (await transaction.read(id));
      if (!before || isTombstone(before)) return;
      const cycle = before.cycles[place % before.cycles.length];
      const photo = { file: `${this.newId()}.jpg`, bytes: word.length, width: 1, height: 1 };
      const content = { ...BLANK_LETTER, text: word, photos: [photo] };
      const result =
        action === 'seal'
          ? withCycle(before, cycle.id, () => sealLetter(cycle, this.newId(), content, this.context(device)))
          : ACTIONS[action](before, this.context(device), word, place);
      if (!result.ok) return;

      if (action === 'seal') await device.files.writeText(id, photo.file, word);
      await transaction.write(result.value);
      device.applyToStore([result.value]);
      const { dueDate, expectation } = cycle;
      if (action === 'seal') this.letters.set(word, { id, photo, terms: { dueDate, expectation } });
      if (action === 'open') this.opened.add(cycle.letter.content.text);
      if (action === 'review') this.reviews.set(word, id).delete(cycle.review?.actualOutcome);
      return true;
    });
  }

  /** In troubled times the user goes on writing meanwhile, and the app may be killed at any call or write. */
  async sync(device) {
    const troubled = this.cloud.trouble > 0;
    let life = troubled && this.random() < 0.25 ? Math.floor(this.random() * 16) : Infinity;
    const spend = () => {
      if (life-- <= 0) throw new Killed();
    };
    device.disk.before = ({ kind }) => kind === 'write' && spend();
    const step = async () => {
      spend();
      if (troubled && life === Infinity && this.random() < 0.05) {
        await this.change(device, this.pick(['edit', 'seal', 'review']));
      }
    };

    const backlog = await device.sync(this.cloud.seenFrom(device.disk, step)).catch((error) => {
      if (life >= 0 && !(error instanceof CloudError)) throw error;
    });
    await device.idle();
    if (life < 0) {
      this.kills++;
      await device.start();
      await device.audit();
    }
    device.disk.heal();
    return backlog;
  }
}
