import { askFor, onPhoneReset, phone } from '../phone';

onPhoneReset(() => ({ findsPosition: true }));

export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = () => askFor('location');
export const getCurrentPositionAsync = async () =>
  phone.findsPosition ? { coords: { accuracy: 10, ...phone.position } } : new Promise(() => {});
