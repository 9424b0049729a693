import type { Template } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { templateLook } from '@/components/templates';
import { MenuGroup, MenuRow, Screen } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useTemplates } from '@/hooks/useTemplates';
import { useI18n } from '@/i18n/useI18n';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';

export default function TemplateSettingsRoute(): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const templates = useTemplates();
  const locked = !useLimits().templates;

  function handleCreate(from: string): void {
    if (locked) report({ code: 'needs-pro' });
    else router.push(`/settings/template/${from}`);
  }

  function rowOf(template: Template): ReactNode {
    const { id, name, builtIn } = template;
    return (
      <MenuRow
        key={id}
        {...templateLook(template)}
        label={name}
        pro={builtIn && locked}
        onPress={() => (builtIn ? handleCreate(id) : router.push(`/settings/template/${id}`))}
      />
    );
  }

  return (
    <Screen title={t('settings.templates')} onBack={() => goBack('/settings')}>
      <MenuGroup title={t('library.yours')} footnote={t('templates.intro')}>
        <MenuRow
          icon="add"
          tone="action"
          label={t('templates.add')}
          pro={locked}
          onPress={() => handleCreate('new')}
        />
        {templates.filter(({ builtIn }) => !builtIn).map(rowOf)}
      </MenuGroup>
      <MenuGroup title={t('library.builtIn')} footnote={locked ? undefined : t('templates.builtInNote')}>
        {templates.filter(({ builtIn }) => builtIn).map(rowOf)}
      </MenuGroup>
    </Screen>
  );
}
