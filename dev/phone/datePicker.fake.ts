import type { DatePicker } from '../../src/services/DatePicker';
import type { SystemDialogs } from './systemDialogs';

export function createFakeDatePicker(dialogs: SystemDialogs) {
  const service: DatePicker = {
    pickDate: (initialDate, minimumDate) =>
      dialogs.showDialog(
        {
          kind: 'datePicker',
          layout: 'dialog',
          title: 'Select date',
          options: [],
          dateInput: { initialDate, minimumDate },
        },
        (date) => (date !== null && date < minimumDate ? minimumDate : date),
      ),
  };

  return { service };
}
