import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidTimePicker, IosTimePicker } from './TimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const props = { value: '08:30', onChange: jest.fn(), onClose: jest.fn() };
const PICKED_DATE = new Date('2000-01-01T00:05:00Z');

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['iOS', IosTimePicker, () => DateTimePicker.mock.lastCall[0]],
  ['Android', AndroidTimePicker, getDialogOptions],
])('on %s', (_platform, TimePicker, getOptions) => {
  it("shows the value independently of the phone's time zone", () => {
    render(<TimePicker {...props} />);

    expect(getOptions()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T08:30:00Z'),
    });
  });

  it('reports the picked time as HH:mm', () => {
    render(<TimePicker {...props} />);

    getOptions().onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('00:05');
  });
});

describe('the Android dialog', () => {
  it.each(['onValueChange', 'onDismiss'])(
    'reports that it closed after %s',
    callbackName => {
      render(<AndroidTimePicker {...props} />);

      getDialogOptions()[callbackName]({}, PICKED_DATE);

      expect(props.onClose).toHaveBeenCalledTimes(1);
    },
  );

  it('is not reopened when its parent renders', () => {
    const { rerender } = render(<AndroidTimePicker {...props} />);

    rerender(<AndroidTimePicker {...props} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('is dismissed on unmount', () => {
    const { unmount } = render(<AndroidTimePicker {...props} />);

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
