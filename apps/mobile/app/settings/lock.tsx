import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner, MenuGroup, Screen, SwitchRow } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { switchLock, useLockStore } from '@/stores/lock/lockStore';
import { showToast } from '@/stores/toastStore';

export default function LockSettingsRoute(): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const pro = useLimits().appLock;
  const available = useLockStore((state) => state.available);
  const enabled = useLockStore((state) => state.enabled);

  async function handleChange(on: boolean): Promise<void> {
    const result = await switchLock(on);
    if (result.ok) return;
    const { code } = result.refusal;
    if (code === 'failed' || code === 'no-passcode') showToast(t(`lock.problems.${code}`), 'problem');
    else if (code !== 'cancelled') report({ code });
  }

  return (
    <Screen title={t('lock.title')} onBack={() => goBack('/settings')}>
      {!available && <Banner tone="info" icon="globe-outline" message={t('lock.browser')} />}
      {enabled && !pro && <Banner tone="info" icon="information-circle-outline" message={t('lock.lapsed')} />}
      <MenuGroup footnote={t(Platform.OS === 'android' ? 'lock.noteAndroid' : 'lock.note')}>
        <SwitchRow
          icon="lock-closed-outline"
          tone="notice"
          label={t('lock.switch')}
          detail={t('paywall.features.appLock.detail')}
          pro={available && !pro && !enabled}
          disabled={!available}
          on={enabled}
          onChange={(on) => void handleChange(on)}
        />
      </MenuGroup>
    </Screen>
  );
}
