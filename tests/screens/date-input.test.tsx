import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateInput } from '@/components/date-input';

import { press, screen } from '../support/screens';

test('a day chosen late in the evening stays that calendar day, and can be cleared', async () => {
  const onChange = jest.fn();
  const evening = new Date(2027, 2, 31, 23, 50);
  render(<DateInput label="Expiry" optional value="2027-01-05" onChange={onChange} />);

  await press('Expiry: 5 Jan 2027');
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!({} as never, evening);
  } else {
    fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, evening);
    await press('Use this day');
  }
  await press('Clear Expiry');

  expect(onChange.mock.calls).toEqual([['2027-03-31'], [null]]);
});
