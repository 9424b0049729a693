import type en from '../en/today';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
