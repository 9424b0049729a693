import type en from '../en/decision';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
