import type en from '../en/share';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
