export { createTestBilling as createFakeBilling } from '@/lib/testBilling';

export function resetBilling() {}
