import type en from '../en/mirror';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof en>;
