import { t } from '@/i18n';
import type { PurchaseEnd } from '@/stores/billing/purchaseActions';
import { showToast, type Toast } from '@/stores/toastStore';

const TOAST_KINDS: Record<PurchaseEnd, Toast['kind']> = {
  purchased: 'done',
  restored: 'done',
  pending: 'note',
  cancelled: 'note',
  'nothing-to-restore': 'note',
  refused: 'problem',
  unreachable: 'problem',
};

export function announcePurchaseEnd(end: PurchaseEnd): void {
  showToast(t(`paywall.ends.${end}`), TOAST_KINDS[end]);
}
