import type { ImportField } from './parsedImport';

/** What a Markdown heading can stand for. An `aside` belongs to a decision, but has no field of its own. */
export type SectionKind =
  Exclude<ImportField, 'title'> | 'aside' | 'details' | 'letter' | 'review' | 'export';

const LONGEST_NAME = 60;

/** Case, width, spacing and punctuation make no difference to a name. */
function fold(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9\u4e00-\u9fff]/g, '');
}

function lookup<Kind extends string>(
  ...tables: Partial<Record<Kind, string[]>>[]
): (name: string) => Kind | undefined {
  const entries = tables.flatMap((table) => Object.entries(table) as [Kind, string[]][]);
  const kinds = new Map(entries.flatMap(([kind, names]) => names.map((name) => [fold(name), kind])));
  return (name) => (name.length > LONGEST_NAME ? undefined : kinds.get(fold(name)));
}

// The app's own labels in its three languages. Files already exported use them, so none may be removed.
const LABELS = {
  context: ['Context', '背景'],
  options: ['Options', '选项', '選項'],
  rationale: ['Rationale', '理由'],
  expectedOutcome: ['Expected outcome', '预期结果', '預期結果'],
  cycleDays: ['Cycle days', '周期天数', '週期天數'],
};

export const columnOf = lookup<ImportField | 'cycleNumber'>(LABELS, {
  title: ['Title', '标题', '標題'],
  cycleNumber: ['Cycle number'],
});

const OWN_SECTIONS = {
  export: ['Decision Journal export', '决策日记导出', '決策日記匯出'],
  details: ['Journal details', '日记详情', '日記詳情'],
  letter: ['Opened letter', '已拆开的信', '已拆開的信'],
  review: ['Saved review', '已保存的复盘', '已儲存的回顧'],
};

export const sectionOf = lookup<SectionKind>(LABELS, OWN_SECTIONS, {
  context: ['Background', 'Context and problem statement'],
  options: ['Considered options', 'Options considered', 'Alternatives', 'Alternatives considered'],
  rationale: ['Reasoning', 'Reasons', 'Reason', 'Why'],
  expectedOutcome: ['Expected outcomes', 'Expected result', 'Expectation', 'Expectations'],
  cycleDays: ['Cycle length'],
  aside: [
    'Pros',
    'Cons',
    'Pros and cons',
    'Risks',
    'Notes',
    'Status',
    'Decision',
    'Consequences',
    '优点',
    '缺点',
    '優點',
    '缺點',
  ],
});
