import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';

interface CycleLinksProps {
  /** `false` stands for one that does not apply. */
  links: (ButtonProps | false)[];
}

/** The lesser things to do with a cycle. */
export default function CycleLinks({ links }: CycleLinksProps): ReactNode {
  const shown = links.filter((link) => link !== false);
  if (shown.length === 0) return null;
  return (
    <View className="-mb-2 flex-row flex-wrap justify-center border-t border-line pt-2">
      {shown.map((link) => (
        <Button key={link.label} variant="quiet" size="small" {...link} className="max-w-full grow" />
      ))}
    </View>
  );
}
