import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import type { ColorName } from '@/theme';

interface MedallionProps {
  icon: IconName;
  color: ColorName;
}

/** The hero's picture where there is no envelope to show. */
export default function Medallion({ icon, color }: MedallionProps): ReactNode {
  return (
    <View className="size-24 items-center justify-center rounded-full bg-card shadow-md">
      <Icon name={icon} size={46} color={color} />
    </View>
  );
}
