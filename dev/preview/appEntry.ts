import { getBackendStatus } from 'dev/servers/control/controlClient';

import { failFetchWhileOffline } from './adapters/network';
import { deviceSource } from './adapters/recorder/deviceSource';
import { sampleSource } from './adapters/recorder/sampleSource';
import {
  createPreviewControls,
  type PreviewControls,
} from './createPreviewControls';
import { createPreviewServices } from './createPreviewServices';
import { launchApp } from './phone/launchApp';
import { configureServers, getSettings } from './settings';

async function startPreview(): Promise<PreviewControls> {
  // A restart resets the servers' configuration, while the browser's settings persist.
  const [{ hasRealAiService }] = await Promise.all([
    getBackendStatus(),
    configureServers(getSettings()),
  ]);
  failFetchWhileOffline();
  const services = createPreviewServices(
    hasRealAiService ? deviceSource : sampleSource,
  );
  await launchApp(services);
  return createPreviewControls(services);
}

window.previewControls = startPreview();
