import {
  createFakeServices,
  type FakeServices,
} from 'dev/fakes/createFakeServices';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import type { SeedAccount } from 'dev/seed/createSeedAccount';
import type { PlayerViewProps } from 'services/player/Player';
import type { CameraPreviewProps } from 'services/recorder/Recorder';

import { Silhouette } from './adapters/Silhouette';
import { TimePicker } from './adapters/TimePicker';
import { launchApp } from './phone/launchApp';

declare global {
  interface Window {
    /** Set by screenshot.html, which runs the app on the in-memory fakes once `launchApp` is called. */
    screenshotHost: {
      services: FakeServices;
      signInToAccount(account: SeedAccount): Promise<void>;
      launchApp(): Promise<void>;
    };
  }
}

const services = createFakeServices();
const { player, recorder, reminders } = services;

function CameraPreview(props: CameraPreviewProps) {
  return (
    <>
      <recorder.CameraPreview {...props} />
      <Silhouette />
    </>
  );
}

function PlayerView(props: PlayerViewProps) {
  return (
    <>
      <player.PlayerView {...props} />
      {props.kind === 'video' && <Silhouette />}
    </>
  );
}

window.screenshotHost = {
  services,
  signInToAccount: account => signInToAccount(services, account),
  launchApp: () =>
    launchApp({
      ...services,
      player: { PlayerView },
      recorder: { ...recorder, CameraPreview },
      reminders: { ...reminders, TimePicker },
    }),
};
