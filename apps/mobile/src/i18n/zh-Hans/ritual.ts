import type en from '../en/ritual';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
