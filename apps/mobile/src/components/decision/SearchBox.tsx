import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { Icon, IconButton, TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface SearchBoxProps {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
  onClear: () => void;
  ref: Ref<HostInstance>;
}

export default function SearchBox({ query, onChange, onFocus, onClear, ref }: SearchBoxProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="justify-center">
      <TextField
        ref={ref}
        hideLabel
        label={t('today.all.search')}
        placeholder={t('today.all.searchHint')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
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
