import {
  act,
  fireEvent,
  screen,
  type userEvent,
} from '@testing-library/react-native';

import { DEFAULT_EMAIL } from 'dev/seed/createSeedAccount';

export async function submitEmail(
  user: ReturnType<typeof userEvent.setup>,
  email = DEFAULT_EMAIL,
): Promise<void> {
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.press(screen.getByRole('button', { name: 'E-mail me a code' }));
}

/** `user.paste` ends by blurring the input, which throws once a correct code has unmounted it. */
export async function pasteCode(code: string): Promise<void> {
  const input = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(input, code));
}
