import { groupBy } from 'es-toolkit/array/groupBy';

import { HISTORY_CODES, LAYOUT_CODES, type FileSummary, type Remark, type RemarkCode } from './parsedImport';

const PART_CODES: RemarkCode[] = [...HISTORY_CODES, ...LAYOUT_CODES];
/** Any other reason is a mistake in the file, and comes before these. */
const LATER_CODES: RemarkCode[] = ['needs-pro', 'duplicate', 'moved', ...PART_CODES];

/** True for a decision that is left out, and false for a part of a file that is no decision. */
export const isRowSkip = ({ code }: Remark): boolean => !PART_CODES.includes(code);

/** The file is not imported on a guess at its title column, or at the order of its dates. */
export function needsAnswer({ layout, fault, ambiguousDate, dateOrder }: FileSummary): boolean {
  const lacksTitle = layout !== undefined && fault?.code === 'no-title-column';
  return lacksTitle || (ambiguousDate !== undefined && dateOrder === undefined);
}

export function groupRemarks(remarks: Remark[]): { key: string; first: Remark; members: Remark[] }[] {
  return Object.entries(groupBy(remarks, ({ code, field }) => `${code} ${field}`))
    .map(([key, members]) => ({ key, first: members[0] as Remark, members }))
    .sort((a, b) => LATER_CODES.indexOf(a.first.code) - LATER_CODES.indexOf(b.first.code));
}
