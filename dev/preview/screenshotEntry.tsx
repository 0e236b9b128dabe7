import {
  createFakeServices,
  type FakeServices,
} from 'dev/fakes/createFakeServices';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import type { AppServices } from 'services/AppServices';

import { Silhouette } from './adapters/Silhouette';
import { TimePicker } from './adapters/TimePicker';
import { closeApp, launchApp } from './phone/launchApp';

/** Gives a picture to the fake components, which render nothing. */
function addVisibleComponents(services: FakeServices): AppServices {
  const { player, recorder, reminders } = services;
  return {
    ...services,
    player: {
      PlayerView: props => (
        <>
          <player.PlayerView {...props} />
          {props.kind === 'video' && <Silhouette />}
        </>
      ),
    },
    recorder: {
      ...recorder,
      CameraPreview: props => (
        <>
          <recorder.CameraPreview {...props} />
          <Silhouette />
        </>
      ),
    },
    reminders: { ...reminders, TimePicker },
  };
}

/** Runs the app on the in-memory fakes, any number of times in one page load. */
const screenshotHost = {
  createFakeServices,
  signInToAccount,
  launchApp: (services: FakeServices) =>
    launchApp(addVisibleComponents(services)),
  closeApp,
};

declare global {
  interface Window {
    screenshotHost: typeof screenshotHost;
  }
}
window.screenshotHost = screenshotHost;
