import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DatePickerDialogProps } from '../datePickerTypes';
import { AndroidDatePickerDialog } from './AndroidDatePickerDialog';
import { IosDatePickerDialog } from './IosDatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DatePickerDialogProps = {
  title: 'Date of birth',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  initialDate: '1990-01-15',
  minimumDate: '1920-01-01',
  maximumDate: '2008-01-08',
  language: 'ko',
  colorScheme: 'dark',
  onClose: jest.fn(),
};

const EXPECTED_LOCAL_DATES = {
  value: new Date(1990, 0, 15, 12),
  minimumDate: new Date(1920, 0, 1, 12),
  maximumDate: new Date(2008, 0, 8, 12),
};

beforeEach(() => jest.clearAllMocks());

describe('on ios', () => {
  beforeEach(() => {
    render(<IosDatePickerDialog {...props} />);
  });

  it('gives the picker its dates, language and theme', () => {
    expect(screen.getByTestId('date-picker').props).toMatchObject({
      ...EXPECTED_LOCAL_DATES,
      locale: 'ko',
      themeVariant: 'dark',
    });
  });

  it('returns the initial date when the wheel was not moved', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onClose).toHaveBeenCalledWith({
      status: 'picked',
      date: '1990-01-15',
    });
  });

  it('returns the local calendar day of the wheel', () => {
    fireEvent(
      screen.getByTestId('date-picker'),
      'valueChange',
      {},
      new Date(1988, 4, 8, 0, 30),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onClose).toHaveBeenCalledWith({
      status: 'picked',
      date: '1988-05-08',
    });
  });

  it('reports Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onClose).toHaveBeenCalledWith({ status: 'cancelled' });
  });
});

describe('on android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const getDialogOptions = () => openDialog.mock.lastCall?.[0];

  beforeEach(() => {
    render(<AndroidDatePickerDialog {...props} />);
  });

  it('gives the dialog its dates', () => {
    expect(getDialogOptions()).toMatchObject(EXPECTED_LOCAL_DATES);
  });

  it('does not reset the dialog when its parent renders again', () => {
    screen.rerender(<AndroidDatePickerDialog {...props} onClose={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('returns the local calendar day of the dialog', () => {
    const value = new Date(1988, 4, 8, 23, 30);
    const nativeEvent = { timestamp: value.getTime(), utcOffset: 0 };

    getDialogOptions()?.onValueChange?.({ nativeEvent }, value);

    expect(props.onClose).toHaveBeenCalledWith({
      status: 'picked',
      date: '1988-05-08',
    });
  });

  it('reports a dismissed dialog as cancelled', () => {
    getDialogOptions()?.onDismiss?.();

    expect(props.onClose).toHaveBeenCalledWith({ status: 'cancelled' });
  });

  it('closes the dialog on unmount', () => {
    jest.mocked(DateTimePickerAndroid.dismiss).mockClear();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
