import type { Template } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { InlineButton } from '@/components/form';
import { ChoiceTile, Icon, IconDisc, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { templateLook } from './templateLook';

interface TemplatePickerProps {
  templates: Template[];
  chosenId: string | null;
  locked: boolean;
  onChoose: (id: string | null) => void;
  onNeedsPro: () => void;
}

export default function TemplatePicker({
  templates,
  chosenId,
  locked,
  onChoose,
  onNeedsPro,
}: TemplatePickerProps): ReactNode {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  const label = t('templates.picker.label');
  const chosen = templates.find(({ id }) => id === chosenId);

  function handleOpen(): void {
    Keyboard.dismiss();
    if (locked) onNeedsPro();
    else setOpen(true);
  }

  function handleChoose(id: string | null): void {
    setOpen(false);
    onChoose(id);
  }

  return (
    <>
      <InlineButton
        icon={templateLook(chosen).icon}
        label={chosen?.name ?? label}
        aria-label={chosen ? `${label}, ${chosen.name}` : label}
        pro={locked}
        onPress={handleOpen}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Text variant="meta">{t('templates.picker.note')}</Text>
        <View role="radiogroup" aria-label={label} className="gap-2">
          {[...templates, undefined].map((template) => (
            <ChoiceTile
              key={template?.id ?? ''}
              selected={template === chosen}
              onPress={() => handleChoose(template?.id ?? null)}
              className="flex-row items-center gap-3 px-3 py-2"
            >
              <IconDisc
                {...templateLook(template)}
                {...(!template && { icon: 'remove-outline' })}
                size="square"
              />
              <Text className="flex-1">{template?.name ?? t('templates.picker.none')}</Text>
              {template === chosen && <Icon name="checkmark-circle" color="action" />}
            </ChoiceTile>
          ))}
        </View>
      </Sheet>
    </>
  );
}
