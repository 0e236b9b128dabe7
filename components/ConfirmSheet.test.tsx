import { screen } from '@testing-library/react-native';

import { renderComponent } from 'dev/testing/renderComponent';

import { ConfirmSheet } from './ConfirmSheet';

function renderSheet(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const { user } = renderComponent(
    <ConfirmSheet
      isVisible
      title="Delete this session?"
      body="This can't be undone."
      confirmLabel="Delete"
      {...handlers}
      {...props}
    />,
  );
  return { user, ...handlers };
}

it('renders nothing while hidden', () => {
  renderSheet({ isVisible: false });

  expect(screen.queryByText('Delete this session?')).not.toBeOnTheScreen();
});

it('calls onConfirm from the confirm button', async () => {
  const { user, onConfirm } = renderSheet({});

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it.each(['Cancel', 'Close'])(
  'calls onCancel from the %s button',
  async name => {
    const { user, onCancel } = renderSheet({});

    await user.press(screen.getByRole('button', { name }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  },
);

it.each(['Cancel', 'Close'])(
  'ignores the %s button while loading',
  async name => {
    const { user, onCancel } = renderSheet({ isLoading: true });

    await user.press(screen.getByRole('button', { name }));

    expect(onCancel).not.toHaveBeenCalled();
  },
);
