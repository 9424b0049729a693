import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cn } from '@/theme';
import type { Paper } from '@/theme/skins';

const LIFT = '0 1px 2px rgba(40, 26, 10, 0.08), 0 10px 24px -8px rgba(40, 26, 10, 0.22)';

interface PaperSheetProps extends Pick<ViewProps, 'className' | 'children'> {
  paper: Paper;
}

/** Writing paper with a printed border, lying on a second sheet. */
export default function PaperSheet({ paper, className, children }: PaperSheetProps): ReactNode {
  const stock = { backgroundColor: paper.sheet, borderColor: paper.line };
  return (
    <View className={cn('w-full', className)}>
      <View
        className="absolute inset-0 rounded-[3px] border"
        style={[stock, { boxShadow: LIFT, transform: [{ translateX: 3 }, { translateY: 4 }] }]}
      />
      <View className="grow rounded-[3px] border p-2" style={stock}>
        <View className="grow gap-5 border px-5 py-5" style={{ borderColor: paper.line }}>
          {children}
        </View>
      </View>
    </View>
  );
}
