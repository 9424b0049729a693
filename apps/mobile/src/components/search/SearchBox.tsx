import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { Icon, IconButton, TextField } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

interface SearchBoxProps {
  query: string;
  placeholder: string;
  onChange: (query: string) => void;
  onClear: () => void;
  className?: string;
  ref: Ref<HostInstance>;
}

export default function SearchBox({
  query,
  placeholder,
  onChange,
  onClear,
  className,
  ref,
}: SearchBoxProps): ReactNode {
  const { t } = useI18n();
  const largeText = useLargeText();
  const label = t('today.all.search');
  return (
    <View className={cn('mx-4 mb-1 justify-center', className)}>
      <TextField
        ref={ref}
        hideLabel
        label={label}
        placeholder={largeText ? label : placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        className="rounded-card pl-10 pr-11"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" color="hint" />
      </View>
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="hint"
          label={t('today.all.clearSearch')}
          onPress={onClear}
          className="absolute right-0.5"
        />
      )}
    </View>
  );
}
