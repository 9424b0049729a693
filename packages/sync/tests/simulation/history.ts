import { addDays } from '@journal/core';
import { buildDecision, contextOn, countingIds, seededRandom } from '@journal/core/testing';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { deleteEntry, editEntry, termsEntry } from './entries';
import { Ledger } from './ledger';
import { seedFormat1 } from './oldCloud';
import { Phone } from './phone';
import { fieldsSaying } from './samples';
import { UnreliableCloud } from './unreliableCloud';
import { DECISION_MOVES, libraryMove } from './userMoves';
import { partOf } from '../../src/cloudFormat';
import { TestDevice } from '../../src/testing';
import { idsInPartOf } from '../support/journals';

const STEPS = 130;
const MOVES = Object.entries({
  ...{ sync: 30, wait: 5, setClock: 1, create: 2, remove: 1, library: 7, note: 5, eraseNote: 1 },
  ...{
    edit: 6,
    addCycle: 4,
    reschedule: 4,
    removeCycle: 1,
    seal: 7,
    open: 7,
    review: 9,
    beginEdit: 1,
    beginReview: 3,
  },
  ...{ restart: 1, backUp: 3, rollBack: 3, losePhone: 1, wipe: 2, fillDisk: 1, freeDisk: 3 },
}).flatMap(([move, weight]) => Array(weight).fill(move));

// Most share one cloud file, so that devices contend for it.
const [OLD_ID, REFUSED_ID, ...NEAR_IDS] = idsInPartOf('lisbon', 5);
const IDS = ['lisbon', 'stuck', ...NEAR_IDS, 'porto'];

/** Random use of one journal on three phones, and a ledger of what was saved. */
export class History {
  ledger = new Ledger();
  termsHistory = new Map();
  newId = countingIds();
  words = 0;
  day = 0;
  unusedIds = [...IDS];
  met = { kills: 0, sameIdRollbacks: 0, newIdRollbacks: 0, lostPhones: 0, wipes: 0, refusedSaves: 0 };

  constructor(seed) {
    this.random = seededRandom(seed);
    this.cloud = new UnreliableCloud(this.random);
    this.hasRefused = seed % 4 === 0;
    /** The decision whose files fail for ever, in one kind of call. */
    this.stuckId = seed % 5 === 0 ? 'stuck' : null;
    const failing = this.pick(['read', 'write', 'upload', 'download', 'remove']);
    this.cloud.alwaysFails = (kind, name) =>
      this.stuckId &&
      kind === failing &&
      [`~${partOf('stuck')}~`, '~stuck~'].some((mark) => name.includes(mark));
  }

  pick = (items) => items[Math.floor(this.random() * items.length)];
  newWord = () => `w${++this.words}w`;

  async play(check) {
    seedFormat1(this, OLD_ID, this.hasRefused && REFUSED_ID);
    this.phones = [new Phone(this), new Phone(this), new Phone(this)];
    for (const phone of this.phones) await phone.restart();
    await this.create(this.phones[0]);
    for (let step = 1; step <= STEPS; step++) {
      const [phone, move] = [this.pick(this.phones), this.pick(MOVES)];
      await (move in DECISION_MOVES ? this.change(phone, move) : this[move](phone));
      this.cloud.drift();
      await check(phone.device, step);
    }
  }

  /** A new device that has synced once with a working copy of the cloud as it stands. */
  async rebuild() {
    const device = await new TestDevice('fresh').start();
    await device.sync(this.cloud.calmCopy().seenFrom(device.disk));
    return device;
  }

  context(phone) {
    const day = addDays('2027-01-06', this.day + phone.clockSkewDays);
    return { ...contextOn(day, 'pro', this.newId), editId: this.newId() };
  }

  wait = () => (this.day += 12);
  setClock = (phone) => (phone.clockSkewDays = this.pick([0, 0, -400, -3, 35, 365]));
  restart = (phone) => phone.restart();
  backUp = (phone) => phone.takeBackup();
  fillDisk = (phone) => phone.device.disk.fillUp();
  freeDisk = (phone) => phone.device.disk.heal();

  async rollBack(phone) {
    if (!phone.backup) return;
    const sameId = this.random() < 0.6;
    this.met[sameId ? 'sameIdRollbacks' : 'newIdRollbacks']++;
    await phone.rollBack({ sameId, withFiles: sameId || this.random() < 0.5 });
    // An edit before the first sync is the one that could be mistaken for an older one.
    if (this.random() < 0.7) await this.change(phone, 'edit');
  }

  async losePhone(phone) {
    this.met.lostPhones++;
    await phone.replace();
  }

  async wipe(phone) {
    this.met.wipes++;
    await phone.wipeStore(this.pick([undefined, this.pick(phone.device.view().decisions)?.id]));
  }

  /** In troubled times the user goes on writing meanwhile, or the app is killed at some call or write. */
  async sync(phone) {
    const life = this.random() < 0.2 ? Math.floor(this.random() * 30) : Infinity;
    const meanwhile = () =>
      life === Infinity && this.random() < 0.03 && this.change(phone, this.pick(['edit', 'seal', 'review']));
    if (!(await phone.sync(life, meanwhile)) && life < Infinity) this.met.kills++;
  }

  /** `save` gives the ledger entries of what it stored. Only a full disk may refuse it. */
  async record(phone, save) {
    const entries = await save().catch((error) => {
      if (!phone.isFull()) throw error;
      this.met.refusedSaves++;
    });
    await phone.device.idle();
    for (const fields of entries ?? []) {
      const entry = this.ledger.add(phone, fields);
      if (phone.isFull()) phone.unspared.add(entry);
    }
    return entries?.length > 0;
  }

  termsEntries(before, saved) {
    return saved.cycles.flatMap((cycle) => {
      const from = before.cycles.find(({ id }) => id === cycle.id);
      const changed = !cycle.letter && !cycle.review && !isEqual(from?.revision, cycle.revision);
      return changed ? termsEntry(this.newWord(), saved, cycle, from, this.termsHistory) : [];
    });
  }

  async create(phone) {
    const [id, word, on] = [this.unusedIds.shift(), this.newWord(), this.context(phone).now.day];
    if (!id) return;
    const fields = fieldsSaying(word, on);
    const saved = buildDecision({ id, on, ...fields }, this.newId);
    await this.record(phone, async () => {
      await phone.device.save(saved);
      return [editEntry(word, saved, fields), ...this.termsEntries({ cycles: [] }, saved)];
    });
  }

  async remove(phone) {
    const id = this.pick(phone.device.view().decisions)?.id;
    if (!id || this.random() < 0.4) return;
    this.ledger.deletedIds.add(id);
    await this.record(phone, async () => {
      await phone.device.save({ id, deletedAt: this.context(phone).now.instant });
      return [deleteEntry(this.newWord(), id)];
    });
  }

  library(phone) {
    const { device } = phone;
    const [next, entry] = libraryMove({
      library: device.library,
      context: this.context(phone),
      word: this.newWord(),
      pick: this.pick,
    });
    return this.record(phone, () => device.changeLibrary(() => next).then(() => [entry]));
  }

  /** Looks for a decision and a cycle that the rules allow it on. */
  async change(phone, move) {
    for (let tries = 0; tries < 4; tries++) {
      const id = this.pick(phone.device.view().decisions)?.id;
      if (!id || (await this.record(phone, () => this.changeDecision(phone, id, move)))) return;
    }
  }

  changeDecision(phone, id, move) {
    const { ledger, pick } = this;
    return phone.device.transact(async (transaction) => {
      const decision = await transaction.read(id);
      const cycle = pick(decision?.cycles ?? []);
      if (!cycle && (move !== 'addCycle' || !decision?.cycles)) return [];
      const scene = {
        decision,
        cycle,
        context: this.context(phone),
        word: this.newWord(),
        phone,
        ledger,
        pick,
      };
      const [result, entryOf = () => []] = (await DECISION_MOVES[move](scene)) || [];
      if (!result?.ok || result.value === decision) return [];
      await transaction.write(result.value);
      phone.device.applyToStore([result.value]);
      return [
        entryOf(result.value),
        move === 'review' ? [] : this.termsEntries(decision, result.value),
      ].flat();
    });
  }
}
