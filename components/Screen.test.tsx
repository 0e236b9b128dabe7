import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { renderComponent } from 'dev/testing/renderComponent';

import { Button } from './Button';
import { Screen } from './Screen';

function renderScreen(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  renderComponent(<Screen footer={<Button label="Continue" />} />);
  return { scrollView: within(screen.UNSAFE_getByType(ScrollView)) };
}

it('pins the footer at 100% text', () => {
  const { scrollView } = renderScreen(1);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(scrollView.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('scrolls the footer with the content at 200% text', () => {
  const { scrollView } = renderScreen(2);

  expect(
    scrollView.getByRole('button', { name: 'Continue' }),
  ).toBeOnTheScreen();
});
