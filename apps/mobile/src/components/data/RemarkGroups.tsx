import { groupRemarks, type Remark } from '@journal/formats/import';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { remarkWords, shortQuote } from '@/i18n/importWords';

import PreviewRow from './PreviewRow';
import RowList from './RowList';

interface RemarkGroupsProps {
  heading: string;
  remarks: Remark[];
  placeOf(remark: Remark): string;
}

/** A list for each reason, with the rows that need mending first. */
export default function RemarkGroups({ heading, remarks, placeOf }: RemarkGroupsProps): ReactNode {
  const groups = useMemo(() => groupRemarks(remarks), [remarks]);
  if (groups.length === 0) return null;

  const draw = (remark: Remark): ReactNode => (
    <PreviewRow
      title={remark.title}
      detail={[placeOf(remark), shortQuote(remark.value ?? '')].filter(Boolean).join(' · ')}
    />
  );
  return (
    <View className="gap-3">
      <Text variant="label" level={2} className="-mb-1 px-1 text-muted">
        {heading}
      </Text>
      {groups.map(({ key, first, members }) => (
        <View key={key} className="gap-1.5">
          <Text variant="meta" className="px-1">
            {remarkWords(members.length > 1 ? { ...first, value: '…' } : first)}
          </Text>
          <RowList rows={members} first={3} draw={draw} />
        </View>
      ))}
    </View>
  );
}
