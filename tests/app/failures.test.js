import * as collectionState from '@/store/core/collections/state';
import { openApp } from '../support/app';
import { addAlert } from '../support/content';
import { network } from '../support/network';
import { phone } from '../support/phone';
import { see, tap } from '../support/resident';

test('a Postgres error and a fault in the app are told apart, and logged with their cause but no text', async () => {
  await addAlert();
  network.spoil(
    'rpc/dashboard',
    async () => Response.json({ code: '57014', message: 'private words' }, { status: 500 }),
    1,
  );
  await openApp();
  await see(/^The town’s server has a problem/);
  expect(phone.log).toContain('Could not load dashboard: Failure server, caused by 57014');

  jest.spyOn(collectionState, 'afterDelivery').mockImplementation(() => null.items);
  await tap('Retry');
  await see(/^This app ran into a problem/);
  expect(phone.log.at(-1)).toMatch(/^Could not load dashboard: TypeError\n.*failures\.test\.js/);
  expect(phone.log.join()).not.toContain('private words');
});
