import type { Device, Host, Permission } from './device';

export interface PermissionResponse {
  status: 'granted' | 'denied' | 'undetermined';
  granted: boolean;
  canAskAgain: boolean;
  expires: 'never';
}

export function permissionOf({ permissions, platform }: Device, name: Permission): PermissionResponse {
  const answer = permissions.get(name);
  // Android 13 reports notifications as denied before it has ever asked.
  const unasked = platform === 'android' && name === 'notifications' ? 'denied' : 'undetermined';
  return {
    status: answer ?? unasked,
    granted: answer === 'granted',
    canAskAgain: answer !== 'denied',
    expires: 'never',
  };
}

/** The system asks once, and repeats that answer ever after. */
export async function requestPermission(host: Host, name: Permission): Promise<PermissionResponse> {
  const { device } = host;
  if (!device.permissions.has(name)) {
    await host.cover('prompt');
    device.permissions.set(name, device.allowsPermissions ? 'granted' : 'denied');
  }
  return permissionOf(device, name);
}

export function assertGranted(device: Device, name: Permission): void {
  if (!permissionOf(device, name).granted) throw new Error(`The ${name} permission has not been granted`);
}
