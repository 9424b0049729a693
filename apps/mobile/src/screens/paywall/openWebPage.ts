import { t } from '@/i18n';
import { openLink } from '@/lib/billing/billingLinks';
import { showToast } from '@/stores/toastStore';

export function openWebPage(url: string): void {
  openLink(url).catch(() => showToast(t('paywall.linkFailed'), 'problem'));
}
