import * as fc from 'fast-check';

import { countCharacters, limitEdit, looksLikeSpelling, scriptOf } from '../src';

const FAMILY = '👨‍👩‍👧‍👦';

describe('limitEdit', () => {
  test.each([
    ['text that fits is untouched', 'ab', 'abc', 'abc'],
    ['typing stops at the limit', 'abcd', 'abcde', 'abcd'],
    ['a paste is cut to the room left', 'ab', 'ab里斯本', 'ab里斯'],
    ['typing in the middle never eats the ending', 'abc', 'aXYZbc', 'aXbc'],
    ['an emoji counts once and is never split', 'abc', `abc${FAMILY}${FAMILY}`, `abc${FAMILY}`],
    ['the last letter can still take its accent', 'cafe', 'cafe\u0301', 'cafe\u0301'],
    ['over-long text is kept whole', 'abcdefg', 'abcdefgh', 'abcdefg'],
    ['over-long text can be shortened', 'abcdefg', 'abdefg', 'abdefg'],
  ])('%s', (_, before, after, kept) => {
    expect(limitEdit(before, after, 4).text).toBe(kept);
  });

  test('a paste that starts like the text after it is cut at its own end', () => {
    expect(limitEdit('the end', 'the very the end', 9, 0)).toEqual({
      text: 'ththe end',
      overflow: { characters: 7, caret: 2 },
    });
  });

  test('an insertion keeps every old character and fills exactly the room left', async () => {
    const characters = fc.array(fc.constantFrom('a', 'b', '里', '\n', FAMILY), { maxLength: 12 });
    await fc.assert(
      fc.property(characters, characters, fc.nat(12), fc.nat(20), (old, tail, typed, limit) => {
        const around = (count) => old.join('') + '本'.repeat(count) + tail.join('');
        const room = Math.max(0, limit - countCharacters(around(0)));
        expect(limitEdit(around(0), around(typed), limit)).toEqual({
          text: around(Math.min(typed, room)),
          overflow: typed > room ? { characters: typed - room, caret: old.join('').length + room } : null,
        });
      }),
      { seed: 4 },
    );
  });
});

test.each([
  ['lisiben', true],
  ['li si ben', true],
  ['里siben', true],
  ['ㄌㄧˇ', true],
  ['人弓火', true],
  ['一丨丿丶乛', true],
  ['⼀⼁㇒', true],
  ['nei5', true],
  ['里斯本', false],
  ['。', false],
  ['a'.repeat(40), false],
])('typing %s may be unfinished Chinese: %s', (typed, spelling) => {
  expect(looksLikeSpelling('搬去', `搬去${typed}`)).toBe(spelling);
});

test.each([
  ['Dear me', 'zh-Hant', 'latin'],
  ['这是我的决定', 'zh-Hant', 'simplified'],
  ['這是我的決定', 'en', 'traditional'],
  ['你好', 'zh-Hant', 'traditional'],
  ['你好', 'en', 'simplified'],
])('%s, with the app in %s, is written in %s', (text, language, script) => {
  expect(scriptOf(text, language)).toBe(script);
});
