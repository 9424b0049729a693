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
    status: answer === 'denied once' ? 'denied' : (answer ?? unasked),
    granted: answer === 'granted',
    canAskAgain: answer !== 'denied',
    expires: 'never',
  };
}

/** iOS asks once, and Android again after a first refusal. After that the answer is only repeated. */
export async function requestPermission(host: Host, name: Permission): Promise<PermissionResponse> {
  const { device } = host;
  const before = device.permissions.get(name);
  if (before === undefined || before === 'denied once') {
    await host.cover('prompt');
    const refusal = device.platform === 'android' && !before ? 'denied once' : 'denied';
    device.permissions.set(name, device.allowsPermissions ? 'granted' : refusal);
  }
  return permissionOf(device, name);
}

export function assertGranted(device: Device, name: Permission): void {
  if (!permissionOf(device, name).granted) throw new Error(`The ${name} permission has not been granted`);
}
