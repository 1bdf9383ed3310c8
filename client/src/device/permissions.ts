import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../services/dependencies';

/** Android reports `denied` before its first prompt and after one refusal, so `canAskAgain` decides. */
export function convertToPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
