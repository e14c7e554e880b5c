import { fireEvent } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { phone } from './phone';
import { openAppAs, seeLabel, tap } from './resident';
import { person } from './town';

export const openAsEditor = async (link) => openAppAs(await person('editor'), link);

export async function pickTime(label, time) {
  phone.pickerAnswer = new Date(time);
  if (Platform.OS === 'android') await tap(new RegExp(`^${label},`));
  else await fireEvent(await seeLabel(label), 'valueChange', {}, phone.pickerAnswer);
}

export async function publish() {
  await tap('Publish');
  await tap('Publish now');
}
