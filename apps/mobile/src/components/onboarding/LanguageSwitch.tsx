import { LANGUAGES, type Language } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LANGUAGE_NAMES } from '@/components/settings';
import { Pill } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface LanguageSwitchProps {
  onChoose: (language: Language) => void;
}

export default function LanguageSwitch({ onChoose }: LanguageSwitchProps): ReactNode {
  const { t, language } = useI18n();

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      className="flex-row flex-wrap justify-center gap-x-2"
    >
      {LANGUAGES.map((id) => (
        <Pill
          key={id}
          role="radio"
          label={LANGUAGE_NAMES[id]}
          selected={id === language}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}
