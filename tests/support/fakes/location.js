import { onPhoneReset, phone } from '../phone';
import { askWithChoice } from './permissions';

onPhoneReset(() => ({ findsPosition: true }));

export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = () => askWithChoice('location');
export const getCurrentPositionAsync = async () =>
  phone.findsPosition ? { coords: { accuracy: 10, ...phone.position } } : new Promise(() => {});
