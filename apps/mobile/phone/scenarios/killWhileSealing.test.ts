import assert from 'node:assert/strict';

import { buildDecision } from '@journal/core/testing';
import { sum } from 'es-toolkit/math/sum';

import { install, mediaFilesOn, photo, storedDecisions, storedMedia } from '../journal';
import { onBothPhones } from '../onBothPhones';
import { Phone } from '../phone';

const LETTER = 'Be kind about it.';
const decision = buildDecision();
const COMPOSE = `/cycle/${decision.cycles[0]?.id}/compose`;

/** Confirms the seal, and kills the app as it makes its nth write. False if it made fewer. */
async function sealAndKill(phone: Phone, nth: number): Promise<boolean> {
  await install(phone, { decisions: [decision] });
  await phone.launch(COMPOSE);
  await phone.type('Your letter', LETTER);
  phone.device.nextPick = [photo()];
  await phone.press('Add photo');
  await phone.press('Seal');

  const { bridge, loop } = phone.app;
  const calls = (): number =>
    sum(
      [...bridge.calls.sync, ...bridge.calls.async].map(([name, count]) =>
        /multi(Set|Remove)|\.(write|move|delete)$/.test(name) ? count : 0,
      ),
    );
  const last = calls() + nth;
  (await phone.touch('Seal it')).lift();
  await loop.advance(1000, () => calls() >= last);
  phone.kill();
  return calls() >= last;
}

onBothPhones(
  'a kill at any write of the seal leaves the whole draft or the whole letter',
  async ({ device }) => {
    const outcomes = new Set<string>();
    for (let nth = 0, killed = true; killed; nth++) {
      const phone = new Phone(device.platform);
      killed = await sealAndKill(phone, nth);
      await phone.launch(COMPOSE);
      await phone.wait(5000);

      const [stored] = storedDecisions(phone);
      const letter = stored?.cycles[0]?.letter;
      outcomes.add(letter ? 'sealed' : 'draft');
      if (letter) {
        assert.deepEqual([letter.content.text, storedMedia(phone, stored).length], [LETTER, 1]);
        assert.ok(!phone.shows(LETTER));
        assert.equal([...phone.device.storage.values()].filter((value) => value.includes(LETTER)).length, 1);
      } else {
        assert.ok(phone.shows(LETTER) && phone.control('Remove photo 1') && !phone.shows('Missing'));
        assert.equal(mediaFilesOn(phone).length, 1);
      }
      phone.kill();
    }
    assert.deepEqual([...outcomes], ['draft', 'sealed']);
  },
);
