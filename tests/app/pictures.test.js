import { screen } from '@testing-library/react-native/pure';
import { openApp, pass, reopenApp } from '../support/app';
import { addNews, addPicture } from '../support/content';
import { faults, network } from '../support/network';
import { eventually, see } from '../support/resident';

const pictures = () => screen.container.queryAll(({ type }) => /ExpoImage/.test(type));

test('on a relaunch a picture that has loaded before shows at once, and any other waits for the check', async () => {
  for (const title of ['First', 'Second']) await addNews({ title, cover_key: await addPicture() });
  await openApp();
  await eventually(() => expect(pictures()).toHaveLength(2));
  const { source, onLoad } = pictures()[0].props;
  onLoad({ nativeEvent: {} });

  await reopenApp({ meanwhile: () => network.spoil('rpc/dashboard', faults.hang) });
  await see('Second');
  await pass(500);
  expect(pictures().map(({ props }) => props.source)).toEqual([source]);
});
