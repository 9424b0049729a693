import type en from '../en/compose';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
