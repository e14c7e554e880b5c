import { fireEvent } from '@testing-library/react-native/pure';
import { BackHandler, Platform } from 'react-native';
import { openApp, pass, reopenApp } from '../support/app';
import { addSurvey } from '../support/content';
import { seeLabel, seeListed, seeNo, tap, type, typed } from '../support/resident';

const QUESTION = 'Leave without saving?';

/** Android offers the press to the latest listener first. iOS has no such button, so there it is the screen's own. */
function withSystemBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => (Platform.OS === 'android' ? [...listeners].reverse().some((listener) => listener()) : tap('Back'));
}

test('Back on a filled form asks, Back on that dialog only closes it, and Leave discards the draft', async () => {
  const pressBack = withSystemBack();
  const link = `/surveys/${(await addSurvey()).id}`;
  await openApp(link);
  await type('Anything else?', 'Benches');
  await pass(100);

  await pressBack();
  // While a dialog is up, the system gives Back to it alone.
  await fireEvent(await seeLabel(QUESTION), 'requestClose');
  await seeNo(QUESTION);
  expect(await typed('Anything else?')).toBe('Benches');

  await pressBack();
  await tap('Leave');
  await seeListed(['The park']);

  await reopenApp({ link });
  expect(await typed('Anything else?')).toBe('');
  await pressBack();
  await seeListed(['The park']);
});
