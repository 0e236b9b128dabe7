import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from 'dev/fakes/server/createSignInHandlers';
import { renderApp } from 'dev/testing/renderApp';
import { pasteCode, submitEmail } from 'dev/testing/signInSteps';

const WRONG_CODE = '000000';
const GOALS_TITLE = 'Where do you want to sound your best?';

async function openCodeEntry() {
  const app = await renderApp();
  const pressButton = async name =>
    app.user.press(await screen.findByRole('button', { name }));
  await submitEmail(app.user);
  const input = await screen.findByLabelText('Six-digit code');
  return { ...app, input, pressButton };
}

describe('verification', () => {
  it('signs a new user in to Goals when the sixth digit is entered', async () => {
    const { user, input } = await openCodeEntry();
    await user.type(input, '48291');

    await pasteCode('482913');

    expect(await screen.findByText(GOALS_TITLE)).toBeOnTheScreen();
  });

  it.each(['482 913', '482-913'])('accepts the pasted code %j', async code => {
    await openCodeEntry();

    await pasteCode(code);

    expect(await screen.findByText(GOALS_TITLE)).toBeOnTheScreen();
  });

  it('shows progress while the code is checked', async () => {
    const { services } = await openCodeEntry();
    services.api.verifyCode.hold();

    await pasteCode(SIGN_IN_CODE);

    expect(await screen.findByText('Checking your code…')).toBeOnTheScreen();
  });

  it('ignores input while the code is checked', async () => {
    const { services } = await openCodeEntry();
    services.api.verifyCode.hold();
    await pasteCode(SIGN_IN_CODE);

    await pasteCode(WRONG_CODE);

    expect(services.api.verifyCode.requests).toHaveLength(1);
  });

  it('shows the remaining attempts after a wrong code', async () => {
    await openCodeEntry();

    await pasteCode(WRONG_CODE);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      "That code isn't right. You have 4 more tries.",
    );
  });

  it('clears a wrong code', async () => {
    const { input } = await openCodeEntry();

    await pasteCode(WRONG_CODE);
    await screen.findByRole('alert');

    expect(input).toHaveDisplayValue('');
  });

  it('refuses a code after 10 minutes', async () => {
    const { services } = await openCodeEntry();
    services.clock.advanceBy(600_000);

    await pasteCode(SIGN_IN_CODE);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code has expired. Ask for a new one.',
    );
  });

  it('asks for a new code after too many attempts', async () => {
    const { services } = await openCodeEntry();
    services.api.verifyCode.respondWith({ status: 'too_many_attempts' });

    await pasteCode(WRONG_CODE);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Too many tries. Ask for a new code.',
    );
  });

  it('retries the same code after the service was unreachable', async () => {
    const { services, pressButton } = await openCodeEntry();
    services.api.verifyCode.fail();
    await pasteCode(SIGN_IN_CODE);
    await screen.findByText("Can't reach sign-in, try again");
    services.api.verifyCode.restore();

    await pressButton('Try again');

    expect(await screen.findByText(GOALS_TITLE)).toBeOnTheScreen();
  });

  it('shows a failure to store the account', async () => {
    const { services } = await openCodeEntry();
    services.keyValueStorage.setWriteError(new Error('Disk full'));

    await pasteCode(SIGN_IN_CODE);

    expect(await screen.findByText(/We couldn't save that/)).toBeOnTheScreen();
  });
});

describe('resending', () => {
  it('counts down from 30 s', async () => {
    const { advanceTime } = await openCodeEntry();

    await advanceTime(6000);

    expect(screen.getByRole('timer')).toHaveTextContent('Resend in 0:24');
  });

  it('requests a new code after the countdown', async () => {
    const { services, advanceTime, pressButton } = await openCodeEntry();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(
      await screen.findByText('A new code is on its way.'),
    ).toBeOnTheScreen();
    expect(services.api.requestCode.requests).toHaveLength(2);
  });

  it('restarts the countdown with a new code', async () => {
    const { advanceTime, pressButton } = await openCodeEntry();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(await screen.findByRole('timer')).toHaveTextContent(
      'Resend in 0:30',
    );
  });

  it('shows the waiting time when rate-limited', async () => {
    const { services, advanceTime, pressButton } = await openCodeEntry();
    await advanceTime(30_000);
    services.api.requestCode.respondWith({
      status: 'rate_limited',
      retryAfterSec: 45,
    });

    await pressButton('Send a new code');

    expect(
      await screen.findByText('Ask for another in a minute.'),
    ).toBeOnTheScreen();
  });
});

it('keeps the typed address for "Change e-mail"', async () => {
  const { pressButton } = await openCodeEntry();

  await pressButton('Change e-mail');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(
    'sam@example.com',
  );
});
