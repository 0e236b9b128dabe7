import { useEffect, useReducer, useState } from 'react';

import { LOW_STORAGE_BYTES, type MediaKind } from 'domain/media';
import { useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import type { PermissionName } from 'services/permissions/Permissions';

import {
  findSetupProblem,
  loadCapabilities,
  UNKNOWN_CAPABILITIES,
} from './capabilities';

export type CaptureSetup = ReturnType<typeof useCaptureSetup>;

/**
 * Holds the recording mode. While `isEnabled`, it requests the mode's permissions and
 * checks the camera and the free storage, and checks again on each return to the app.
 */
export function useCaptureSetup(
  isEnabled: boolean,
  onError: (error: unknown) => void,
) {
  const services = useServices();
  const preferredKind = useAccountState(state => state.preferredMediaKind);
  const [selectedKind, selectMediaKind] = useState(preferredKind);
  const [capabilities, setCapabilities] = useState(UNKNOWN_CAPABILITIES);
  const [checkCount, requestCheck] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const promptedNames = new Set<PermissionName>();
    let isChecking = false;
    let isCancelled = false;

    async function checkCapabilities() {
      isChecking = true;
      const result = await loadCapabilities(
        services,
        selectedKind,
        promptedNames,
      );
      isChecking = false;
      if (!isCancelled) {
        setCapabilities(result);
      }
    }

    checkCapabilities().catch(onError);
    const unsubscribe = services.device.subscribeToForeground(isForeground => {
      // Android's permission dialogs also emit foreground events.
      if (isForeground && !isChecking) {
        checkCapabilities().catch(onError);
      }
    });
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [checkCount, isEnabled, onError, selectedKind, services]);

  const { microphone, camera, freeBytes } = capabilities;
  const hasCamera = camera !== 'missing';
  const mediaKind: MediaKind = hasCamera ? selectedKind : 'audio';
  return {
    mediaKind,
    hasCamera,
    hasPermissions:
      microphone === 'granted' &&
      (mediaKind === 'audio' || camera === 'granted'),
    shouldSuggestAudio: mediaKind === 'video' && freeBytes < LOW_STORAGE_BYTES,
    problem: findSetupProblem(capabilities, mediaKind),
    selectMediaKind,
    requestCheck,
    openSettings: () => services.permissions.openSettings().catch(onError),
  };
}
