import { useCallback, useEffect, useState } from 'react';

import { LOW_STORAGE_BYTES, type MediaKind } from 'domain/media';
import { useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';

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

  const refreshCapabilities = useCallback(() => {
    loadCapabilities(services, {
      mediaKind: selectedKind,
      canPrompt: false,
    }).then(setCapabilities, onError);
  }, [onError, selectedKind, services]);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCancelled = false;
    let unsubscribe: (() => void) | undefined;

    async function requestCapabilities() {
      const result = await loadCapabilities(services, {
        mediaKind: selectedKind,
        canPrompt: true,
      });
      if (isCancelled) {
        return;
      }
      setCapabilities(result);
      // Android's permission dialogs emit foreground events, so the subscription starts after them.
      unsubscribe = services.device.subscribeToForeground(isForeground => {
        if (isForeground) {
          refreshCapabilities();
        }
      });
    }

    requestCapabilities().catch(onError);
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  }, [isEnabled, onError, refreshCapabilities, selectedKind, services]);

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
    refreshCapabilities,
    openSettings: () => services.permissions.openSettings().catch(onError),
  };
}
