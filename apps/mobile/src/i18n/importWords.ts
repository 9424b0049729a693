import { firstCharacters } from '@journal/core';
import type { FileFault, ImportField, Skip } from '@journal/formats/import';

import { t } from './index';

const LONGEST_QUOTE = 40;

function fieldName(field: string | undefined): string {
  return field ? t(`common.fields.${field as ImportField}`, { defaultValue: field }) : '';
}

export function fileFaultWords({ code, field, row, limit = 0 }: FileFault): string {
  return t(`formats.faults.${code}`, { row, field: fieldName(field), limit: limit.toLocaleString('en') });
}

export function skipWords({ code, field, value = '', limit = 0 }: Skip): string {
  // A refusal that needs no other words for a file keeps the form's.
  return t([`formats.skips.${code}`, `refusals.${code}`], {
    defaultValue: code,
    field: fieldName(field),
    value: firstCharacters(value, LONGEST_QUOTE),
    limit: limit.toLocaleString('en'),
  });
}
