import { screen } from '@testing-library/react-native';

import { renderComponent } from 'dev/testing/renderComponent';

import { SegmentedProgress } from './SegmentedProgress';

it('exposes 2 of 3 segments as one progress bar at 67%', () => {
  renderComponent(
    <SegmentedProgress completedCount={2} totalCount={3} label="Sessions" />,
  );

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 67 });
});
