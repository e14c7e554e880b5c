import { launchBundle, savedByFirstRelease } from '../../scripts/lib/phoneHost';

const ALERT = '/alerts/a1e27000-0000-4000-8000-000000000001';
const DASHBOARD = [
  'No water in the Old Town',
  'Winter concert',
  'New waste collection days',
  'What should Linden Park get first?',
  'Report an issue',
];

// React Native's start, and its warning about a component in NativeWind's list.
const USUAL_LOG = /^(info: Running "main"|warn: ImageBackground is deprecated)/;

describe.each(Object.entries(JSON.parse(process.env.BUNDLES)))('the exported %s bundle', (platform, bundle) => {
  function launch(saved, link) {
    const result = launchBundle(bundle, { platform, saved, link });
    expect(result.log.filter((line) => !USUAL_LOG.test(line))).toEqual([]);
    expect(result.isSplashUp).toBe(false);
    return result;
  }

  test('opens what the first release saved, and then what it saved itself, on the full dashboard, mounted once', () => {
    const upgrade = launch(savedByFirstRelease());
    for (const { text, viewsMade, viewsKept } of [upgrade, launch(upgrade.saved)]) {
      for (const part of DASHBOARD) expect(text).toContain(part);
      expect(viewsMade).toBeLessThanOrEqual(1.1 * viewsKept);
    }
  });

  test('starts on a new phone', () => {
    expect(launch({}).text).toContain('Riverton');
  });

  // Between them these screens load every native library that a resident needs.
  test.each([
    ['/', 'Winter concert'],
    [ALERT, 'A main has burst'],
    ['/events/3f0fd462-851c-4dfa-8d6d-dac06bd44f3d', 'Winter concert'],
    ['/news/f42a8b60-16f5-4ef0-a05b-d7dcad45e613', 'New waste collection days'],
    ['/surveys/5a27e700-0000-4000-8000-000000000001', 'Submit'],
    ['/report', 'Use my position'],
    ['/sign-in', 'Send code'],
    ['/notifications', 'Quiet hours'],
  ])('opens from the link %s', (link, text) => {
    expect(launch(savedByFirstRelease(), link).text).toContain(text);
  });
});
