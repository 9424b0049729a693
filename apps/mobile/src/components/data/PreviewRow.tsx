import { firstCharacters, LIMITS } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';

interface PreviewRowProps {
  title?: string;
  detail: string;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** Makes the row open and close what is under it. */
  expanded?: boolean;
  onPress?(): void;
}

const LAYOUT = 'min-h-11 flex-row items-center gap-3 px-3 py-2';

export default function PreviewRow({
  title,
  detail,
  checked,
  expanded,
  onPress,
}: PreviewRowProps): ReactNode {
  const words = (
    <View className="flex-1">
      {title ? <Text numberOfLines={2}>{firstCharacters(title, LIMITS.titleCharacters)}</Text> : null}
      {detail !== '' && <Text variant="meta">{detail}</Text>}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible className={LAYOUT}>
        {words}
      </View>
    );
  }

  const isCheckbox = checked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-expanded={expanded}
      repeats
      onPress={onPress}
      className={LAYOUT}
    >
      {isCheckbox && (
        <Icon name={checked ? 'checkbox' : 'square-outline'} color={checked ? 'action' : 'hint'} />
      )}
      {words}
      {!isCheckbox && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} color="hint" />}
    </Touchable>
  );
}
