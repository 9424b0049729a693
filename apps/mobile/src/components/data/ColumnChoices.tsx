import { FILE_FIELDS, withRole, type Column, type ColumnRole } from '@journal/formats/import';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PillGroup } from '@/components/ui';
import { shortQuote } from '@/i18n/importWords';
import { useI18n } from '@/i18n/useI18n';

import PreviewRow from './PreviewRow';
import Question from './Question';
import RowList from './RowList';

const ROLES = [...FILE_FIELDS, 'extra', 'unused'] as const;
const MOST_TITLE_CHOICES = 30;

interface ColumnChoicesProps {
  columns: Column[];
  onChange(roles: ColumnRole[]): void;
}

/** Each column with the field that it fills. A tap on one offers the others. */
export default function ColumnChoices({ columns, onChange }: ColumnChoicesProps): ReactNode {
  const { t } = useI18n();
  const [open, setOpen] = useState<number | null>(null);
  const roles = columns.map(({ role }) => role);
  const listed = columns.flatMap(({ name, role, example }, index) => {
    const label = shortQuote(name) || t('data.import.column', { number: index + 1 });
    return role === 'history' || !(name || example) ? [] : [{ index, name, label, role, example }];
  });
  const roleName = (role: (typeof ROLES)[number]): string =>
    role === 'extra' || role === 'unused' ? t(`data.import.roles.${role}`) : t(`formats.fields.${role}`);

  function choose(index: number, role: ColumnRole): void {
    setOpen(null);
    onChange(withRole(roles, index, role));
  }

  if (!roles.includes('title')) {
    return (
      <Question
        label={t('data.import.askTitle')}
        options={listed
          .slice(0, MOST_TITLE_CHOICES)
          .map(({ index, name, example }) => ({ id: String(index), label: shortQuote(name || example) }))}
        value={undefined}
        onChange={(index) => choose(Number(index), 'title')}
      />
    );
  }

  return (
    <RowList
      heading={t('data.import.columns')}
      rows={listed}
      first={FILE_FIELDS.length}
      draw={({ index, label, role, example }) => (
        <>
          <PreviewRow
            title={`${label} → ${roleName(role)}`}
            detail={shortQuote(example)}
            expanded={open === index}
            onPress={() => setOpen(open === index ? null : index)}
          />
          {open === index && (
            <View className="px-3 pb-2">
              <PillGroup
                role="radio"
                label={label}
                options={ROLES.map((id) => ({ id, label: roleName(id) }))}
                selected={[role]}
                onPress={(id) => choose(index, id)}
              />
            </View>
          )}
        </>
      )}
    />
  );
}
