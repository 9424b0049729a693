import * as fc from 'fast-check';

import {
  closingSeconds,
  keptSeconds,
  levelOfDecibels,
  minutesAndSeconds,
  resampleLevels,
  STORED_LEVELS,
  waveformOf,
} from '../src';

test('any reading of a microphone becomes a level from 0 to 100', () => {
  const readings = [-Infinity, -160, -55, -27.5, 0, 6, NaN];
  expect(readings.map(levelOfDecibels)).toEqual([0, 0, 0, 25, 100, 100, 0]);
});

test('the loudest moment survives at any width', async () => {
  const levels = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 2500, size: 'max' });
  await fc.assert(
    fc.property(levels, fc.integer({ min: 1, max: 120 }), (heard, count) => {
      const bars = resampleLevels(heard, count);
      expect(bars).toHaveLength(count);
      expect(Math.max(...bars)).toBe(Math.max(...heard));
    }),
    { seed: 1 },
  );
});

test('a note without a waveform draws a flat line', () => {
  expect(resampleLevels([], 3)).toEqual([0, 0, 0]);
});

test('a stored waveform is short, lifts a soft voice and leaves hiss low', () => {
  expect(waveformOf(Array(2250).fill(50))).toHaveLength(STORED_LEVELS);
  expect(waveformOf([0, 15, 30])).toEqual([0, 50, 100]);
  expect(waveformOf([1, 2])).toEqual([4, 8]);
});

test('a long note shows where the speech was halting', () => {
  const halting = Array.from({ length: 960 }, (_, index) => (index % 4 === 0 ? 80 : 0));
  const waveform = waveformOf([...Array(960).fill(80), ...halting]);
  expect([waveform[0], waveform.at(-1)]).toEqual([100, 25]);
});

test('a take counts from one second and never passes the limit', () => {
  expect([0.99, 1, 39.95, 60.7].map((seconds) => keptSeconds(seconds, 60))).toEqual([null, 1, 40, 60]);
});

test('the countdown covers the last ten seconds', () => {
  expect([49.9, 50, 59.2, 60.3].map((seconds) => closingSeconds(seconds, 60))).toEqual([null, 10, 1, 0]);
});

test('lengths read as a clock', () => {
  expect([0, 65.9, 180].map(minutesAndSeconds)).toEqual(['0:00', '1:05', '3:00']);
});
