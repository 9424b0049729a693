import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cn } from '@/theme';

export default function Card({ className, ...props }: ViewProps): ReactNode {
  return <View {...props} className={cn('gap-3 rounded-card border border-line bg-card p-4', className)} />;
}
