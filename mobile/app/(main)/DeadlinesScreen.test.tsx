import { consoleApi } from '@mohar/domain/console/contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { shareFile } from '@/lib/files/linkedFiles';
import { fakeServer, press, renderApp } from '@mohar/test/screens/index';
import { sampleMatter } from '@mohar/test/screens/matters';
import { listedBy } from '@mohar/test/screens/replies';

jest.mock('@/lib/files/linkedFiles', () => ({ shareFile: jest.fn() }));

const today = '2099-02-10';
const deadline = {
  id: '00000000-0000-4000-8000-0000000000d1',
  stepId: '00000000-0000-4000-8000-0000000000d2',
  rule: 'examination_reply',
  title: 'Reply to examination report',
  dueOn: '2099-03-10',
  countedOn: '2099-03-10',
  party: 'expert',
  basis: null,
  ifMissed: null,
  isEstimate: true,
  isCovered: false,
  overrideReason: null,
} as const;
const assumed = {
  id: deadline.stepId,
  step: 'examination_report',
  happenedOn: today,
  fixedFor: null,
  isAssumed: true,
  movedTo: 'objected',
} as const;
const matter = sampleMatter({
  status: 'objected',
  today,
  docket: { running: [deadline], past: [], steps: [assumed], offers: [] },
});

test('an owner sees what is due, and hands the feed to the phone’s calendar', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fakeServer.on(docketApi.list, {
    items: [
      {
        ...deadline,
        matter: { id: matter.id, threadId: matter.threadId, title: matter.title },
        renewBy: null,
      },
    ],
    next: null,
    today,
  });
  fakeServer.on(calendarApi.status, { createdAt: null });
  fakeServer.on(calendarApi.create, { url: 'https://mohar.test/api/calendar/key/mohar.ics' });
  await renderApp({ path: '/deadlines' });
  expect(await screen.findByText('28 days left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask your expert' })).toBeOnTheScreen();
  await press(/See these in your calendar/);
  await press('Make my link');
  await press('Open in calendar app');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('webcal://mohar.test/api/calendar/key/mohar.ics'));
});

test('an expert shares the queue as CSV, and confirms an estimated date', async () => {
  fakeServer.on(consoleApi.queue, {
    items: [{ ...listedBy(consoleApi.queue, matter), band: 'later', deadline, hoursUnfiled: null }],
    next: null,
    today,
  });
  fakeServer.on(overviewApi.matter, matter);
  fakeServer.on(docketApi.recordStep, {});
  await renderApp({ path: '/console', role: 'expert' });
  await press('Export this view as CSV');
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ mime: 'text/csv' })));

  await press(/10 Mar 2099 or earlier/);
  await press('Confirm the date');
  fireEvent.changeText(await screen.findByLabelText('Date it was sent'), '31/1/2026');
  expect(await screen.findByText('Reply to examination report: 28 Feb 2026.')).toBeOnTheScreen();
  await press('Save and tell the client');
  await waitFor(() =>
    expect(fakeServer.requests(docketApi.recordStep)).toMatchObject([
      { body: { step: 'examination_report', happenedOn: '2026-01-31' } },
    ]),
  );
});

test('a hearing that is not marked done is pointed out on registering, and was held on its day', async () => {
  const hearing = {
    ...deadline,
    rule: 'hearing',
    title: 'Attend the hearing',
    dueOn: '2099-02-09',
    isEstimate: false,
  };
  fakeServer.on(overviewApi.matter, {
    ...matter,
    status: 'hearing',
    docket: { ...matter.docket, running: [hearing] },
  });
  await renderApp({ path: `/matters/${matter.id}`, role: 'expert' });
  await press('More actions');
  await press('Mark as registered');
  expect(await screen.findByText('Still running on this matter')).toBeOnTheScreen();
  await press('Close');
  await press('Record “Hearing held”');
  expect(await screen.findByLabelText('Date it was held')).toHaveDisplayValue('09/02/2099');
});
