import type en from '../en/onboarding';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
