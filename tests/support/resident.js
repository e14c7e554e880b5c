import { fireEvent, screen } from '@testing-library/react-native/pure';
import { openApp, pass } from './app';
import { phone } from './phone';
import { codeSentTo } from './town';

/** Polls in real time. The library's own waitFor would race the fake clock past the app's deadlines. */
export async function eventually(check) {
  const giveUpAt = process.uptime() + 15;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (process.uptime() > giveUpAt) throw error;
      await globalThis.realPause(15);
    }
  }
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Everything readable on the screen in front, from top to bottom. */
export const texts = (pattern = /./) => screen.queryAllByText(pattern).map(textOf);

export const labels = (pattern) =>
  screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

const found = (what, query) =>
  eventually(() => {
    const element = query().at(-1);
    if (!element) throw new Error(`No ${what} among: ${texts().join(' | ').slice(0, 1500)}`);
    return element;
  });

export const see = (text) => found(text, () => screen.queryAllByText(text));
export const seeLabel = (label) => found(label, () => screen.queryAllByLabelText(label));
export const seeTexts = (pattern, expected) => eventually(() => expect(texts(pattern)).toEqual(expected));
export const seeLabels = (pattern, expected) => eventually(() => expect(labels(pattern)).toEqual(expected));
export const seeNo = (text) => seeTexts(text, []);

/** Returns once the dashboard is up, and what it fetched is stored. */
export async function seeDashboard() {
  await seeLabel(/^Report an issue/);
  await pass(500);
}

export const tap = async (label) => fireEvent.press(await seeLabel(label));
export const seeSwitch = (name) => found(name, () => screen.queryAllByRole('switch', { name }));
export const flip = async (name) => fireEvent.press(await seeSwitch(name));
export const type = async (label, text) => fireEvent.changeText(await seeLabel(label), text);
export const typed = async (label) => (await seeLabel(label)).props.value;
export const openTab = async (name) =>
  fireEvent.press(await found(name, () => screen.queryAllByRole('tab', { name: new RegExp(`^${name}`) })));

/** Every row of the list in front, drawn or not. */
export const seeListed = (titles) =>
  eventually(() => expect(screen.getByTestId('list').props.data.map(({ title }) => title)).toEqual(titles));

export async function refresh() {
  await pass(100);
  await tap('Refresh');
  await pass(100);
}

export const scrollToEnd = () => fireEvent(screen.getByTestId('list'), 'endReached');

/** On the sign-in screen. */
export async function signInAs({ email }) {
  await type('E-mail address', email);
  await tap('Send code');
  await enterCode({ email });
}

export async function enterCode({ email }) {
  await seeLabel('Code');
  await type('Code', await codeSentTo(email));
  await tap('Sign in');
  await seeNo(/^(We sent a code|Signed in as)/);
}

/** Opens a screen that needs an account, and signs in from there. */
export async function openAppAs(person, link = '/reports') {
  await openApp(link);
  await tap('Sign in');
  await signInAs(person);
}

export async function fillReport({ description = 'The lamp is dark all night.', photos = [] } = {}) {
  await tap('Street lighting');
  await type('Description', description);
  await type('Address', '12 Mill Street');
  if (photos.length === 0) return;
  phone.nextPhotos = [...photos];
  await tap('Choose photos');
  await seeLabel(`Photo ${photos.length}`);
}

/** From My reports. */
export async function submitReport(contents) {
  await tap(/^Report an issue/);
  await fillReport(contents);
  await tap('Submit');
}
