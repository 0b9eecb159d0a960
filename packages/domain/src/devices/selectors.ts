import type { Device, DeviceSummary } from './schemas';

export const SILENCE_THRESHOLD_HOURS = 24;

/** `devices` must be ordered by last contact, most recent first. */
export function summarizeDevices(devices: Device[]): DeviceSummary {
  return {
    childPhone: devices.find(({ role }) => role === 'child') ?? null,
    canParentReceivePush: devices.some(
      ({ role, canReceivePush }) => role === 'parent' && canReceivePush,
    ),
  };
}

/** One parent must not be able to stop another parent's alerts. */
export function canSignOutDevice(device: Device, parentId: string): boolean {
  return device.role === 'child' || device.userId === parentId;
}
