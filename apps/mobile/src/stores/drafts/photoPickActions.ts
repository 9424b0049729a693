import { openSlot, PHOTO_PICK_SLOT } from '@journal/storage';

import { disk } from '@/lib/services';

import { attemptWrite } from '../attempt';

const slot = openSlot(disk, PHOTO_PICK_SLOT);

/** Android may close the app behind the picker. This keeps what was chosen from landing in another letter. */
export async function notePickerOpenedFor(cycleId: string): Promise<void> {
  await attemptWrite(() => slot.update(() => cycleId));
}

export async function wasPickerOpenedFor(cycleId: string): Promise<boolean> {
  return (await slot.read().catch(() => null)) === cycleId;
}
