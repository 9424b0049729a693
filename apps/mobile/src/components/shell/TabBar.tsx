import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { cn } from '@/theme';

export interface TabItem {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabBarProps {
  tabs: TabItem[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** Our own, because the navigator's bar has a fixed height that clips large text. */
export default function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();

  return (
    <View role="tablist" className="flex-row border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      {tabs.map(({ name, label, icon, selectedIcon }) => {
        const selected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => onSelect(name)}
            className="min-h-14 flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <Icon name={selected ? selectedIcon : icon} size={24} color={selected ? 'action' : 'muted'} />
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.4}
              className={cn(
                'text-center font-medium web:text-[min(0.75rem,16px)]',
                selected && 'text-action',
              )}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
