import type en from '../en/letterBox';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
