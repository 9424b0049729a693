import { addDays, type Day } from '../days';
import { buildDecision } from './builders';
import type { StoredDecision } from '../journal/records';
import { BUILT_IN_EMOTIONS, BUILT_IN_TAGS } from '../library/library';

const ENGLISH =
  'move city offer house savings partner team launch risk family career rent market product quit study wait buy sell trust slower honest winter garden'.split(
    ' ',
  );
const CHINESE =
  '搬去 里斯本 工作 房子 存款 家人 团队 产品 风险 创业 辞职 读书 等待 投资 市场 朋友 机会 冬天 决定 方向'.split(
    ' ',
  );
const CYCLE_LENGTHS = [30, 30, 90, 90, 90, 365, 180, 1000];
const HISTORY_DAYS = 900;

/** A repeatable stream of numbers in [0, 1). */
export function seededRandom(seed: number): () => number {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** A lived-in journal, half of it in Chinese, with letters and reviews in every state. */
export function generateJournal(size: number, today: Day, seed = 1): StoredDecision[] {
  const random = seededRandom(seed);
  const below = (bound: number): number => Math.floor(random() * bound);
  const pick = <T>(items: readonly T[]): T => items[below(items.length)] as T;
  const hex = (length: number): string => Array.from({ length }, () => below(16).toString(16)).join('');
  const newId = (): string => [8, 4, 4, 4, 12].map(hex).join('-');

  return Array.from({ length: size }, (_, index) => {
    const [words, joiner] = index % 2 ? [CHINESE, ''] : [ENGLISH, ' '];
    const prose = (most: number): string =>
      Array.from({ length: 2 + below(most) }, () => pick(words)).join(joiner);
    const on = addDays(today, -below(HISTORY_DAYS));
    const cycleDays = pick(CYCLE_LENGTHS);
    const reviewedOn = addDays(on, cycleDays + pick([0, 0, 0, 1, 6]));
    const reviewed = reviewedOn < today && random() < 0.95;
    return buildDecision(
      {
        on,
        cycleDays,
        title: prose(5),
        context: prose(60),
        options: Array.from({ length: 1 + below(3) }, () => prose(5)),
        chosenOption: 0,
        rationale: prose(40),
        expectedOutcome: prose(20),
        confidence: 1 + below(5),
        importance: random() < 0.2 ? 'high' : 'normal',
        tagIds: [pick(BUILT_IN_TAGS)],
        emotionIds: [pick(BUILT_IN_EMOTIONS)],
        letter: random() < 0.6 ? { text: prose(50) } : undefined,
        review: reviewed
          ? {
              on: reviewedOn,
              actualOutcome: prose(30),
              lesson: prose(20),
              satisfaction: 1 + below(5),
              regret: below(6),
              emotionId: pick(BUILT_IN_EMOTIONS),
            }
          : undefined,
      },
      newId,
    );
  });
}
