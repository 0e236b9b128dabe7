import { screen } from '@testing-library/react-native';

import { renderComponent } from 'dev/testing/renderComponent';

import { Button } from './Button';

async function pressButton(props) {
  const onPress = jest.fn();
  const { user } = renderComponent(
    <Button label="Save" onPress={onPress} {...props} />,
  );
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

it('calls onPress when pressed', async () => {
  expect(await pressButton({})).toHaveBeenCalledTimes(1);
});

it('ignores a press while disabled', async () => {
  expect(await pressButton({ isDisabled: true })).not.toHaveBeenCalled();
});

it('ignores a press while loading', async () => {
  expect(await pressButton({ isLoading: true })).not.toHaveBeenCalled();
});

it('has the busy state while loading', () => {
  renderComponent(<Button label="Save" isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
