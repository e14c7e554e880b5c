import { phone } from '../phone';

export default 'DateTimePicker';

export const DateTimePickerAndroid = {
  // As on Android, each dialog changes only its own half of the value.
  open({ mode, value, onValueChange }) {
    const [day, time] = mode === 'date' ? [phone.pickerAnswer, value] : [value, phone.pickerAnswer];
    onValueChange({}, new Date(new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0)));
  },
};
