import type { HealthDataKind, HealthPermission } from '@/src/services/health/healthSink';
import type { Tone } from '@/src/theme/tokens';

const KIND_LABELS: Record<HealthDataKind, string> = {
  workout: 'workouts',
  activeEnergy: 'calories',
  distance: 'distance',
  heartRate: 'heart rate',
  power: 'power',
  cadence: 'cadence',
};

interface PermissionDescription {
  title: string;
  tone: Tone;
  /** What the status means for a ride. */
  detail: string;
  action: { kind: 'request' | 'openSettings'; label: string } | null;
}

const RE_REQUEST = { kind: 'request', label: 'Re-request' } as const;

/** `heart rate`, or `distance, heart rate or power`. */
function formatKinds(kinds: readonly HealthDataKind[]): string {
  const labels = kinds.map((kind) => KIND_LABELS[kind]);
  return labels.length > 1 ? `${labels.slice(0, -1).join(', ')} or ${labels.at(-1)}` : labels.join('');
}

export function describePermission(
  permission: HealthPermission | null,
  storeName: string,
): PermissionDescription {
  switch (permission?.status) {
    case 'granted':
      return {
        title: 'Allowed',
        tone: 'success',
        detail: 'Squall saves rides and reads nothing.',
        action: { kind: 'openSettings', label: 'Manage' },
      };
    case 'partial':
      return {
        title: 'Partly allowed',
        tone: 'warning',
        detail: `Rides are saved without ${formatKinds(permission.deniedKinds)}.`,
        action: RE_REQUEST,
      };
    case 'denied':
      return {
        title: 'Not allowed',
        tone: 'danger',
        detail: 'Rides stay in Squall.',
        action: RE_REQUEST,
      };
    case 'undetermined':
      return {
        title: 'Not allowed yet',
        tone: 'muted',
        detail: 'Squall asks after your next ride.',
        action: { kind: 'request', label: 'Allow' },
      };
    case 'updateRequired':
      return {
        title: 'Not ready',
        tone: 'warning',
        detail: `Install or update ${storeName} to save rides to it.`,
        action: { kind: 'openSettings', label: 'Get it' },
      };
    case 'unavailable':
      return {
        title: 'Not available',
        tone: 'muted',
        detail: `This device can’t use ${storeName}. Rides are saved only in Squall.`,
        action: null,
      };
    case undefined:
      return {
        title: 'No answer yet',
        tone: 'muted',
        detail: `Waiting for ${storeName}.`,
        action: RE_REQUEST,
      };
  }
}
