import { launchSignedInPhone } from 'dev/testing/launchPhone';
import { ApiError } from 'services/api/Api';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SEVEN_DAYS_LATER = '2027-01-21T09:41:00Z';
const EIGHT_DAYS_LATER = '2027-01-22T09:41:00Z';

it('keeps the files of a scored session for 7 days', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordSession({ mediaKind: 'video' });
  await phone.setTime(SEVEN_DAYS_LATER);
  expect(phone.services.fileSystem.files.size).toBe(2);
});

it('removes the files of a scored and uploaded session after 7 days', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordSession({ mediaKind: 'video' });
  await phone.setTime(EIGHT_DAYS_LATER);
  expect(phone.services.fileSystem.files.size).toBe(0);
});

it('keeps the file of a failed session after 7 days', async () => {
  const phone = await launchSignedInPhone();
  phone.services.server.setAnalysisOutcome('scoring_failed');
  await phone.recordSession();
  await phone.setTime(EIGHT_DAYS_LATER);
  expect(phone.services.fileSystem.files.size).toBe(1);
});

it('keeps the files after 7 days while the video is not uploaded', async () => {
  const phone = await launchSignedInPhone();
  phone.services.mediaStore.upload.intercept(({ file }, callHandler) =>
    file.kind === 'video'
      ? Promise.reject(new ApiError('unreachable', 'Timeout'))
      : callHandler(),
  );
  await phone.recordSession({ mediaKind: 'video' });
  await phone.setTime(EIGHT_DAYS_LATER);
  expect(phone.services.fileSystem.files.size).toBe(2);
});
