import { LANGUAGES, type Settings } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceTile, Icon, MenuRow, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { LANGUAGE_NAMES } from './languageNames';

type Choice = Settings['language'];

const CHOICES: Choice[] = ['system', ...LANGUAGES];

interface LanguageRowProps {
  choice: Choice;
  onChoose: (choice: Choice) => void;
}

export default function LanguageRow({ choice, onChoose }: LanguageRowProps): ReactNode {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  const label = t('settings.language');
  const nameOf = (id: Choice): string =>
    id === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[id];

  function handleChoose(id: Choice): void {
    setOpen(false);
    onChoose(id);
  }

  return (
    <>
      <MenuRow
        icon="language-outline"
        tone="info"
        label={label}
        value={nameOf(choice)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} className="gap-2">
          {CHOICES.map((id) => (
            <ChoiceTile
              key={id}
              selected={id === choice}
              onPress={() => handleChoose(id)}
              className="flex-row items-center gap-2 px-4"
            >
              <Text className="flex-1">{nameOf(id)}</Text>
              {id === choice && <Icon name="checkmark-circle" color="action" />}
            </ChoiceTile>
          ))}
        </View>
      </Sheet>
    </>
  );
}
