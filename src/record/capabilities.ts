import type { MediaKind } from 'domain/media';
import type { AppServices } from 'services/AppServices';
import type {
  PermissionName,
  PermissionStatus,
} from 'services/permissions/Permissions';
import { MIN_FREE_BYTES } from 'services/recorder/Recorder';

interface Capabilities {
  microphone: PermissionStatus;
  /** `undetermined` until video is selected and the microphone is granted. */
  camera: PermissionStatus | 'missing';
  freeBytes: number;
}

export const UNKNOWN_CAPABILITIES: Capabilities = {
  microphone: 'undetermined',
  camera: 'undetermined',
  freeBytes: Infinity,
};

export type SetupProblem =
  'microphone_denied' | 'camera_denied' | 'storage_full';

/** Prompts for each required permission that is not in `promptedNames`, and adds it to that set. */
export async function loadCapabilities(
  { fileSystem, permissions, recorder }: AppServices,
  mediaKind: MediaKind,
  promptedNames: Set<PermissionName>,
): Promise<Capabilities> {
  async function resolvePermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    if ((await permissions.getStatus(name)) === 'granted') {
      return 'granted';
    }
    // Android reports a first refusal as `undetermined`, and a dismissed prompt as `denied`.
    if (promptedNames.has(name)) {
      return 'denied';
    }
    promptedNames.add(name);
    return permissions.request(name);
  }

  // A failure of either query must not prevent an audio recording.
  const [hasFrontCamera, freeBytes] = await Promise.all([
    recorder.hasFrontCamera().catch(() => false),
    fileSystem.getFreeBytes().catch(() => Infinity),
  ]);
  const microphone = await resolvePermission('microphone');
  if (!hasFrontCamera) {
    return { microphone, camera: 'missing', freeBytes };
  }
  const needsCamera = mediaKind === 'video' && microphone === 'granted';
  const camera = needsCamera
    ? await resolvePermission('camera')
    : 'undetermined';
  return { microphone, camera, freeBytes };
}

export function findSetupProblem(
  { microphone, camera, freeBytes }: Capabilities,
  mediaKind: MediaKind,
): SetupProblem | null {
  if (microphone === 'denied') {
    return 'microphone_denied';
  }
  if (freeBytes < MIN_FREE_BYTES) {
    return 'storage_full';
  }
  return mediaKind === 'video' && camera === 'denied' ? 'camera_denied' : null;
}
