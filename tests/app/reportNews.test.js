import { pass, reopenApp } from '../support/app';
import { answerReport, fileReport } from '../support/content';
import { network } from '../support/network';
import { phone } from '../support/phone';
import { openAppAs, openTab, see, seeDashboard, seeLabel, seeNo, submitReport, tap } from '../support/resident';
import { anonymous, person } from '../support/town';

test('the dashboard has one row while a report has an unread reply or is unsent, and asks for nothing more', async () => {
  const [resident, dispatcher] = [await person(), await person('dispatcher', 'Street lighting')];
  const report = await fileReport(resident, { description: 'Dark lamp, ring me on www.example.org/me' });
  await openAppAs(resident);
  await seeLabel(/Submitted/);
  expect(phone.askedFor).toEqual(['notifications']);
  await reopenApp();
  await seeDashboard();
  await seeNo('Your reports');

  const listReads = network.count('my_reports');
  await answerReport(dispatcher, report, 'accepted', 'A crew comes on Tuesday: www.example.org/works');
  await anonymous.functions.invoke('notify');
  await pass(50_000);
  await see(/^Street lighting: “A crew comes on Tuesday/);
  expect(network.count('my_reports')).toBe(listReads);

  await openTab('More');
  await tap(/^My reports/);
  await tap(/New reply, Accepted/);
  expect((await see('www.example.org/works')).props.role).toBe('link');
  await see('Dark lamp, ring me on www.example.org/me');
  await seeNo('www.example.org/me');
  await tap('Back');
  await seeNo('New reply');
  await openTab('Dashboard');
  await seeNo('Your reports');

  network.setAirplaneMode(true);
  await submitReport();
  await see('Your report is queued');
  await openTab('Dashboard');
  await tap(/Not sent yet/);
  await seeLabel('Send now');
});
