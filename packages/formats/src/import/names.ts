import type { HistoryCode } from './parsedImport';
import type { FileField } from '../fileFields';

/** What a Markdown heading can stand for. An `aside` belongs to a decision, but has no field of its own. */
export type SectionKind =
  Exclude<FileField, 'title'> | Exclude<HistoryCode, 'later-cycle'> | 'aside' | 'details' | 'export';

const LONGEST_NAME = 60;

/** Case, width, spacing and punctuation make no difference to a name. Letters of every script do. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function lookup<Kind extends string>(
  ...tables: Partial<Record<Kind, string[]>>[]
): (name: string) => Kind | undefined {
  const entries = tables.flatMap((table) => Object.entries(table) as [Kind, string[]][]);
  const kinds = new Map(entries.flatMap(([kind, names]) => names.map((name) => [normalizeName(name), kind])));
  // Normalising is slow, so the usual spellings are found without it.
  for (const [kind, names] of entries) for (const name of names) kinds.set(name, kind);
  return (name) =>
    name.length > LONGEST_NAME ? undefined : (kinds.get(name) ?? kinds.get(normalizeName(name)));
}

// The app's own labels in its three languages. Files already exported use them, so none may be removed.
const LABELS: Record<FileField, string[]> = {
  title: ['Title', '标题', '標題'],
  context: ['Context', '背景'],
  options: ['Options', '选项', '選項'],
  chosenOption: ['Chosen', 'Chosen option', '已选定', '已選定'],
  rationale: ['Rationale', '理由'],
  expectedOutcome: ['Expected outcome', '预期结果', '預期結果'],
  confidence: ['Confidence', '信心'],
  importance: ['Importance', '重要程度'],
  tagIds: ['Tags', '标签', '標籤'],
  emotionIds: ['Emotions', '情绪', '情緒'],
  decidedOn: ['Decided', 'Decided on', '做出决定', '做出決定', '决定日期', '決定日期'],
  cycleDays: ['Days until review', '距离复盘的天数', '距離回顧的天數', 'Cycle days', '周期天数', '週期天數'],
};

const OTHER_NAMES: Partial<Record<FileField, string[]>> = {
  title: ['Decision', 'Decision title', 'What I decided', '决定', '決定', '决策', '決策'],
  context: ['Background', 'Context and problem statement'],
  options: [
    ...['Considered options', 'Options considered', 'Alternatives', 'Alternatives considered'],
    ...['备选方案', '備選方案', '备选项', '備選項'],
  ],
  chosenOption: ['Choice'],
  rationale: ['Reasoning', 'Reasons', 'Reason', 'Why', '原因', '为什么', '為什麼'],
  expectedOutcome: [
    'Expected outcomes',
    'Expected result',
    'Expectation',
    'Expectations',
    'Prediction',
    '预测',
    '預測',
    '预期',
    '預期',
  ],
  confidence: ['How sure', '把握'],
  tagIds: ['Tag'],
  emotionIds: ['Emotion'],
  decidedOn: ['Date', 'Decision date', 'Date decided', '日期'],
  cycleDays: ['Cycle length', '周期', '週期'],
};

const OWN_SECTIONS = {
  export: ['Decision Journal export', '决策日记导出', '決策日記匯出'],
  details: ['Journal details', '日记详情', '日記詳情'],
  letter: ['Opened letter', '已拆开的信', '已拆開的信'],
  review: ['Saved review', '已保存的复盘', '已儲存的回顧'],
  note: ['Dated note', '已保存的随记', '已儲存的隨記'],
  'earlier-text': [
    ...['As written for this review', '这次复盘依据的记录', '這次回顧依據的紀錄'],
    ...['As the cycle began', '周期开始时的记录', '週期開始時的記錄'],
    ...['Also written on another device', '另一台设备上的版本', '另一部裝置上的版本'],
  ],
};

const REVIEW_PARTS = [
  ...['What you expected then', '你当时的预期', '你當時的預期', 'Actual outcome', '实际结果', '實際結果'],
  ...["What I'd do differently", '下次会怎么做', '下次會怎麼做'],
];
const NOTES = ['Notes', 'Note', '备注', '備註'];
const ASIDES = [
  'Pros',
  'Cons',
  'Pros and cons',
  'Risks',
  'Status',
  'Consequences',
  '优点',
  '缺点',
  '優點',
  '缺點',
];

export const fieldOf = lookup<FileField>(LABELS, OTHER_NAMES);
export const fieldOfOwnLabel = lookup<FileField>(LABELS);

const kindOf = lookup<SectionKind | 'title'>(LABELS, OTHER_NAMES, OWN_SECTIONS, {
  aside: [...NOTES, ...ASIDES],
});

export function sectionOf(name: string): SectionKind | undefined {
  const kind = kindOf(name);
  return kind === 'title' ? 'aside' : kind;
}

const { context, options, rationale, expectedOutcome, cycleDays } = LABELS;
/** Names that nobody gives to a decision, so they are its sections even on the level of its title. */
export const neverATitle = lookup<string>(
  { context, options, rationale, expectedOutcome, cycleDays, NOTES },
  OWN_SECTIONS,
);
export const isReviewPart = lookup({ REVIEW_PARTS });
export const isHighImportance = lookup({ high: ['High importance', '非常重要'] });
export const importanceOf = lookup({
  high: ['High', 'High importance', 'Important', '高', '重要', '非常重要'],
  normal: ['Normal', '普通', '一般'],
});
