import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePicker, LocalDate } from '../services/DatePicker';
import { callNative } from './callNative';

/** Local noon exists on every date, whereas a daylight-saving change can skip midnight. */
function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

function toLocalDate(date: Date): LocalDate {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

function openDateDialog(initialDate: LocalDate, minimumDate: LocalDate): Promise<LocalDate | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      minimumDate: toLocalNoon(minimumDate),
      onValueChange: (_event, date) => resolve(toLocalDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const datePicker: DatePicker = {
  pickDate: (initialDate, minimumDate) =>
    callNative(() => openDateDialog(initialDate, minimumDate)),
};
