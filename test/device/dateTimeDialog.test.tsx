import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimeDialogProps } from '@/lib/device';
import { DateTimeDialog } from '@/lib/device/native/dateTimeDialog';

import { describePlatform } from './platformTests';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const initialDate = new Date('2027-03-01T09:00');
const laterDate = new Date('2027-03-05T09:00');
const onConfirm = jest.fn();
const onCancel = jest.fn();

function TestDialog(props: Partial<DateTimeDialogProps>) {
  const callbacks = { onConfirm: (date: Date) => onConfirm(date), onCancel };
  return <DateTimeDialog title="Due" mode="date" value={initialDate} {...callbacks} {...props} />;
}

beforeEach(() => jest.clearAllMocks());

describePlatform('android', () => {
  const openMock = jest.mocked(DateTimePickerAndroid.open);
  const selectDate = (date: Date) =>
    act(() => openMock.mock.lastCall![0].onValueChange!({} as never, date));

  test('datetime asks for the date and then for the time on that date', async () => {
    await render(<TestDialog mode="datetime" />);

    await selectDate(laterDate);
    expect(openMock.mock.lastCall).toMatchObject([{ mode: 'time', value: laterDate }]);
    await selectDate(new Date('2027-03-05T14:30'));

    expect(onConfirm.mock.calls).toEqual([[new Date('2027-03-05T14:30')]]);
  });

  test('a render does not open the dialog again', async () => {
    await render(<TestDialog />);

    await screen.rerender(<TestDialog />);

    expect(openMock).toHaveBeenCalledTimes(1);
  });

  test('a time before the minimum becomes the minimum', async () => {
    await render(<TestDialog mode="time" minimumDate={initialDate} />);

    await selectDate(new Date('2027-03-01T08:00'));

    expect(onConfirm).toHaveBeenCalledWith(initialDate);
  });

  test('dismissing the dialog cancels', async () => {
    await render(<TestDialog />);

    openMock.mock.lastCall![0].onDismiss!();

    expect(onCancel).toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  test('Done confirms the selected date', async () => {
    await render(<TestDialog />);

    await fireEvent(screen.getByLabelText('Due'), 'valueChange', {}, laterDate);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[laterDate]]);
  });

  test('Done confirms the bound that the picker shows for an out-of-range value', async () => {
    await render(<TestDialog minimumDate={laterDate} />);

    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(laterDate);
  });
});
