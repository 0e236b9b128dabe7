import { createScoredSession } from 'dev/seed/sessions';
import { launchSignedInPhone } from 'dev/testing/launchPhone';

import {
  selectPendingUploadCount,
  selectRecordingAccess,
  selectSessionsOfDate,
} from './selectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('selects the sessions of one date, newest first', () => {
  const sessions = {
    a: createScoredSession({ id: 'a', date: '2027-01-13', createdAt: 1 }),
    b: createScoredSession({ id: 'b', date: '2027-01-14' }),
    c: createScoredSession({ id: 'c', date: '2027-01-13', createdAt: 2 }),
    d: createScoredSession({ id: 'd', date: '2027-01-12' }),
  };
  expect(
    selectSessionsOfDate({ sessions }, '2027-01-13').map(({ id }) => id),
  ).toEqual(['c', 'a']);
});

it('requires Pro for a recording after the scored session of the date is deleted', async () => {
  const phone = await launchSignedInPhone();
  await phone.actions.deleteSession(await phone.recordSession());
  expect(
    selectRecordingAccess(phone.getState(), {
      date: '2027-01-14',
      isPro: false,
    }),
  ).toBe('pro_required');
});

it('counts only unfinished recordings as pending uploads', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordSession({ mediaKind: 'video' });
  await phone.setOnline(false);
  await phone.recordSession();
  expect(selectPendingUploadCount(phone.getState())).toBe(1);
});

it('does not count a recording whose file is lost as a pending upload', async () => {
  const phone = await launchSignedInPhone();
  await phone.setOnline(false);
  await phone.recordSession();
  phone.services.fileSystem.files.clear();
  await phone.setOnline(true);
  expect(selectPendingUploadCount(phone.getState())).toBe(0);
});
