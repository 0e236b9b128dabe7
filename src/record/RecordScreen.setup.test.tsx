import { screen } from '@testing-library/react-native';

import {
  actAndSettle,
  pressControl,
  recordForSeconds,
  renderRecord,
} from 'dev/testing/record/renderRecord';

const MB = 1024 * 1024;

const getStartButton = () =>
  screen.getByRole('button', { name: 'Start recording' });
const getAudioSwitch = () => screen.getByRole('switch', { name: 'Audio only' });

function renderWithDenied(permissionName) {
  return renderRecord({
    configure: ({ permissions }) =>
      permissions.setPromptResponse(permissionName, 'denied'),
  });
}

function renderWithFreeBytes(freeBytes) {
  return renderRecord({
    configure: ({ fileSystem }) => fileSystem.setFreeBytes(freeBytes),
  });
}

describe('consent', () => {
  const seed = { user: { aiConsentAt: null } };

  it('is requested before any system permission', async () => {
    const { services } = await renderRecord({ seed });

    expect(
      screen.getByText('Your voice goes to an AI service'),
    ).toBeOnTheScreen();
    expect(await services.permissions.getStatus('microphone')).toBe(
      'undetermined',
    );
  });

  it('enables recording when given', async () => {
    await renderRecord({ seed });

    await pressControl('Allow AI feedback');

    expect(getStartButton()).toBeEnabled();
  });

  it('is stored when given', async () => {
    const { services, getAccountState } = await renderRecord({ seed });

    await pressControl('Allow AI feedback');

    expect(getAccountState().user.aiConsentAt).toBe(services.clock.now());
  });

  it('closes the screen when declined', async () => {
    const { getAccountState, getRouteNames } = await renderRecord({ seed });

    await pressControl('Not now');

    expect(getAccountState().user.aiConsentAt).toBeNull();
    expect(getRouteNames()).toEqual(['Tabs']);
  });
});

describe('permissions', () => {
  it.each(['microphone', 'camera'])(
    'opens system settings when the %s is denied',
    async permissionName => {
      const { services } = await renderWithDenied(permissionName);

      await pressControl('Open settings');

      expect(services.permissions.getSettingsOpenCount()).toBe(1);
    },
  );

  it('does not offer audio only when the microphone is denied', async () => {
    await renderWithDenied('microphone');

    expect(screen.getByText('Spoke needs your microphone')).toBeOnTheScreen();
    expect(screen.queryByText('Use audio only')).not.toBeOnTheScreen();
  });

  it('offers audio only when only the camera is denied', async () => {
    await renderWithDenied('camera');

    await pressControl('Use audio only');

    expect(getAudioSwitch()).toBeChecked();
    expect(getStartButton()).toBeEnabled();
  });

  it.each(['microphone', 'camera'])(
    'continues after the %s is granted in system settings',
    async permissionName => {
      const { services } = await renderWithDenied(permissionName);

      services.permissions.setStatus(permissionName, 'granted');
      await actAndSettle(() => services.device.setForeground(true));

      expect(getStartButton()).toBeEnabled();
    },
  );

  it('does not prompt again on foreground when Android reports a refusal as undetermined', async () => {
    const { services } = await renderWithDenied('microphone');
    const request = jest.spyOn(services.permissions, 'request');

    services.permissions.setStatus('microphone', 'undetermined');
    await actAndSettle(() => services.device.setForeground(true));

    expect(request).not.toHaveBeenCalled();
    expect(screen.getByText('Spoke needs your microphone')).toBeOnTheScreen();
  });

  it('prompts again when Android reports a dismissed prompt as denied', async () => {
    await renderRecord({
      configure: ({ permissions }) =>
        jest.spyOn(permissions, 'getStatus').mockResolvedValueOnce('denied'),
    });

    expect(getStartButton()).toBeEnabled();
  });

  it('neither mounts the camera nor starts while a prompt is open', async () => {
    const { services } = await renderRecord({
      configure: ({ permissions }) =>
        jest
          .spyOn(permissions, 'request')
          .mockReturnValue(new Promise(() => {})),
    });

    expect(services.recorder.isCameraMounted()).toBe(false);
    expect(getStartButton()).toBeDisabled();
  });
});

describe('mode', () => {
  it('is explained on a phone without a front camera', async () => {
    await renderRecord({
      configure: ({ recorder }) => recorder.setFrontCamera(false),
    });

    expect(screen.getByText(/No camera found/)).toBeOnTheScreen();
  });

  it('is audio on a phone without a front camera', async () => {
    const { services, getSessions } = await renderRecord({
      configure: ({ recorder }) => recorder.setFrontCamera(false),
    });

    await recordForSeconds(services, 30);
    await pressControl('Stop recording');

    expect(getSessions()).toMatchObject([{ mediaKind: 'audio' }]);
  });

  it('is that of the last recording', async () => {
    const { services } = await renderRecord();
    await pressControl('Audio only', 'switch');
    await recordForSeconds(services, 5);
    await pressControl('Stop recording');
    await pressControl('Close');

    await pressControl('Open Record');

    expect(getAudioSwitch()).toBeChecked();
  });
});

describe('storage', () => {
  it('suggests audio only below 200 MB', async () => {
    await renderWithFreeBytes(199 * MB);

    expect(screen.getByText('Your phone is low on space')).toBeOnTheScreen();
  });

  it('switches to audio only from the suggestion', async () => {
    await renderWithFreeBytes(199 * MB);

    await pressControl('Use audio only');

    expect(getAudioSwitch()).toBeChecked();
  });

  it('still allows video below 200 MB', async () => {
    await renderWithFreeBytes(199 * MB);

    expect(getAudioSwitch()).not.toBeChecked();
    expect(getStartButton()).toBeEnabled();
  });

  it('suggests nothing at 200 MB', async () => {
    await renderWithFreeBytes(200 * MB);

    expect(screen.queryByText('Use audio only')).not.toBeOnTheScreen();
  });

  it('refuses to record on a full disk', async () => {
    await renderWithFreeBytes(5 * MB);

    expect(screen.getByText('Your phone is full')).toBeOnTheScreen();
  });

  it('allows recording once space is freed', async () => {
    const { services } = await renderWithFreeBytes(5 * MB);

    services.fileSystem.setFreeBytes(500 * MB);
    await pressControl('Check again');

    expect(getStartButton()).toBeEnabled();
  });
});
