import { DEVICE_SLOT, openSlot } from '@journal/storage';
import { create } from 'zustand';

import { deviceSecrets, disk, installMark, newId } from '@/lib/services';

interface DeviceState {
  /** Changes when the data arrives from a system backup. State that belongs to one device is stored with this id. */
  deviceId: string;
}

const SECRET_NAME = 'device-id';
const slot = openSlot(disk, DEVICE_SLOT);

export const useDeviceStore = create<DeviceState>(() => ({ deviceId: '' }));

export async function loadDevice(): Promise<void> {
  const [kept, stored, mark] = await Promise.all([
    deviceSecrets.get(SECRET_NAME).catch(() => null),
    slot.read(),
    installMark.read().catch(() => null),
  ]);
  const deviceId = kept && kept === stored && mark !== 'restored' ? kept : newId();
  useDeviceStore.setState({ deviceId });
  // If either write fails, the next start makes another id, which is always safe.
  if (deviceId !== kept)
    await Promise.allSettled([deviceSecrets.set(SECRET_NAME, deviceId), slot.update(() => deviceId)]);
  if (mark !== 'placed') await installMark.place().catch(() => undefined);
}
