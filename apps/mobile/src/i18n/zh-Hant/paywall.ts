import type en from '../en/paywall';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
