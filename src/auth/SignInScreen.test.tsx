import { screen } from '@testing-library/react-native';

import { renderApp } from 'dev/testing/renderApp';
import { submitEmail } from 'dev/testing/signInSteps';

const RATE_LIMITED = { status: 'rate_limited', retryAfterSec: 1500 };

it('opens code entry once the code is sent', async () => {
  const { user } = await renderApp();

  await submitEmail(user);

  expect(
    await screen.findByText(
      'We sent a six-digit code to sam@example.com. It works for 10 minutes.',
    ),
  ).toBeOnTheScreen();
});

it('trims and lower-cases the address', async () => {
  const { services, user } = await renderApp();

  await submitEmail(user, ' Sam@Example.com ');

  expect(services.api.requestCode.requests).toEqual([
    { email: 'sam@example.com' },
  ]);
});

it('submits from the keyboard', async () => {
  const { user } = await renderApp();

  await user.type(screen.getByLabelText('E-mail'), 'a@b.co', {
    submitEditing: true,
  });

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

it.each(['', 'sam', 'sam@example'])(
  'refuses the address %j without a request',
  async email => {
    const { services, user } = await renderApp();

    await submitEmail(user, email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter an address like you@example.com.',
    );
    expect(services.api.requestCode.requests).toEqual([]);
  },
);

it('disables the button while the code is being sent', async () => {
  const { services, user } = await renderApp();
  services.api.requestCode.hold();

  await submitEmail(user);

  expect(
    await screen.findByRole('button', { name: 'Sending your code…' }),
  ).toBeDisabled();
});

it('shows a message when the service is unreachable', async () => {
  const { services, user } = await renderApp();
  services.api.requestCode.fail();

  await submitEmail(user);

  expect(
    await screen.findByText("Can't reach sign-in, try again"),
  ).toBeOnTheScreen();
});

it('sends the code on a retry', async () => {
  const { services, user } = await renderApp();
  services.api.requestCode.fail();
  await submitEmail(user);
  services.api.requestCode.restore();

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

it('continues the countdown of a code that was already sent', async () => {
  const { services, user } = await renderApp();
  services.api.requestCode.respondWith({
    status: 'already_sent',
    retryAfterSec: 12,
  });

  await submitEmail(user);

  expect(await screen.findByText('Resend in 0:12')).toBeOnTheScreen();
});

it('shows the waiting time when rate-limited', async () => {
  const { services, user } = await renderApp();
  services.api.requestCode.respondWith(RATE_LIMITED);

  await submitEmail(user);

  expect(
    await screen.findByText('Ask for another in 25 minutes.'),
  ).toBeOnTheScreen();
});

it('lets a rate-limited user enter an earlier code', async () => {
  const { services, user } = await renderApp();
  services.api.requestCode.respondWith(RATE_LIMITED);
  await submitEmail(user);

  await user.press(
    await screen.findByRole('button', { name: 'I already have a code' }),
  );

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});
