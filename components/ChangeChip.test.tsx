import { screen } from '@testing-library/react-native';

import { lightPalette } from 'constants/theme/palette';
import { renderComponent } from 'dev/testing/renderComponent';

import { ChangeChip } from './ChangeChip';

it.each([
  { change: 3, label: '+3', color: 'success' },
  { change: -3, label: '−3', color: 'warning' },
  { change: 0, label: '±0', color: 'text' },
])('shows $label in the $color colour', ({ change, label, color }) => {
  renderComponent(<ChangeChip change={change} />);

  expect(screen.getByText(label)).toHaveStyle({ color: lightPalette[color] });
});

it('shows a decrease as a success when lower is better', () => {
  renderComponent(<ChangeChip change={-3} isLowerBetter />);

  expect(screen.getByText('−3')).toHaveStyle({ color: lightPalette.success });
});
