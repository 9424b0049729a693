import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineButton } from '@/components/form';
import type { Action, IconName } from '@/components/ui';

interface CycleLinksProps {
  /** `false` stands for one that does not apply. */
  links: ((Action & { icon: IconName }) | false)[];
}

/** The lesser things to do with a cycle. */
export default function CycleLinks({ links }: CycleLinksProps): ReactNode {
  const shown = links.filter((link) => link !== false);
  if (shown.length === 0) return null;
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-5">
      {shown.map((link) => (
        <InlineButton key={link.label} {...link} />
      ))}
    </View>
  );
}
