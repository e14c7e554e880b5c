import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { openApp } from '../support/app';
import { fileReport } from '../support/content';
import { phone } from '../support/phone';
import { eventually, labels, openAppAs, see, seeLabel, seeLabels, seeNo, tap } from '../support/resident';
import { person } from '../support/town';

test('the camera and location are asked for on use: refused, refused for good, then granted', async () => {
  await openApp('/report');
  await seeLabel('Submit');
  expect(phone.askedFor).toEqual([]);
  phone.nextPhotos = ['the lamp'];

  for (const [permission, button, name] of [
    ['camera', 'Take a photo', 'Camera'],
    ['location', 'Use my position', 'Location'],
  ]) {
    phone.refuses.add(permission);
    await tap(button);
    await see(new RegExp(`^${name} access was refused`));
    phone.neverAsksAgain.add(permission);
    await tap(button);
    await see(new RegExp(`^${name} access is off for this app. Allow it in your phone’s settings`));
    phone.refuses.delete(permission);
    await tap(button);
    await seeNo(new RegExp(`^${name} access`));
  }
  await see('Where you are');
  expect(labels(/^Photo \d/)).toEqual(['Photo 1']);
});

test('a photo opens large and Back closes it; a position opens in the phone’s own maps', async () => {
  const { id } = await fileReport(await person(), { photos: 1, lat: 50.08, lng: -14.42 });
  await openAppAs(await person('dispatcher', 'Street lighting'), `/staff/inbox/${id}`);
  await tap('Photo 1');
  await seeLabel('Close');
  await fireEvent(screen.container.queryAll(({ type }) => type === 'Modal')[0], 'requestClose');
  await seeLabels('Close', []);

  await tap('Open in maps');
  const point = '50.080000,-14.420000';
  const link = { android: `geo:${point}?q=${point}`, ios: `https://maps.apple.com/?ll=${point}&q=${point}` };
  await eventually(() => expect(phone.openedOutside).toEqual([link[Platform.OS]]));
});
