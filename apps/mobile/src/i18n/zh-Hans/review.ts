import type en from '../en/review';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
