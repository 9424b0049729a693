import { isText } from './schemas';
import type { SlotSpec } from './slot';

/** The cycle whose letter the photo picker was last opened for. */
export const PHOTO_PICK_SLOT: SlotSpec<string> = { name: 'photo-pick', isValid: isText, initial: '' };
