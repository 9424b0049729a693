import { DEVICE_SLOT, openSlot } from '@journal/storage';
import { create } from 'zustand';

import { deviceSecrets, disk, newId } from '@/lib/services';

interface DeviceState {
  /** Changes when the data arrives on another phone. State that belongs to one device is stored with this id. */
  deviceId: string;
}

const SECRET_NAME = 'device-id';
const slot = openSlot(disk, DEVICE_SLOT);

export const useDeviceStore = create<DeviceState>(() => ({ deviceId: '' }));

export async function loadDevice(): Promise<void> {
  const [kept, stored] = await Promise.all([deviceSecrets.get(SECRET_NAME).catch(() => null), slot.read()]);
  const deviceId = kept && kept === stored ? kept : newId();
  useDeviceStore.setState({ deviceId });
  if (deviceId === kept) return;
  // If either write fails, the next start makes another id, which is always safe.
  await Promise.allSettled([deviceSecrets.set(SECRET_NAME, deviceId), slot.update(() => deviceId)]);
}
