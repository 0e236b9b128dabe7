import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createSpunDraw } from 'dev/seed/sessions';
import { MEDIA_KINDS, type MediaKind } from 'domain/media';

import {
  defineScreenshot,
  type ScreenshotContext,
  type ScreenshotState,
} from '../harness/defineScreenshot';
import { pressButton } from '../harness/pageSteps';

const LONGEST_PROMPT_CHALLENGE_ID = 'pitching-presence-5-b';

interface RecordState extends ScreenshotState {
  /** A text that only this state shows. */
  expectedText: string | RegExp;
}

async function selectMode({ page }: ScreenshotContext, kind: MediaKind) {
  await page
    .getByRole('switch', { name: 'Audio only' })
    .setChecked(kind === 'audio');
}

/** The last 5 s have varying levels, which fill the level meter. */
async function recordForSeconds(
  context: ScreenshotContext,
  durationSec: number,
  kind: MediaKind = 'video',
) {
  await selectMode(context, kind);
  await pressButton(context.page, 'Start recording');
  await context.page.waitForFunction(
    ({ recorder }) => recorder.isRecording(),
    context.services,
  );
  await context.services.evaluate(({ recorder }, totalSec) => {
    recorder.advanceBy(totalSec - 5);
    for (let index = 0; index < 40; index += 1) {
      recorder.advanceBy(
        0.125,
        Math.abs(Math.sin(index * 1.9) * Math.cos(index * 0.31)),
      );
    }
  }, durationSec);
}

function defineRecordScreenshot(
  name: string,
  { expectedText, steps, ...state }: RecordState,
) {
  defineScreenshot(`record/${name}`, {
    account: createSeedAccount({ draws: [createSpunDraw()] }),
    ...state,
    async steps(context) {
      await pressButton(context.page, 'Open my challenge');
      await pressButton(context.page, 'Record my answer');
      await steps?.(context);
      await context.page.getByText(expectedText).waitFor();
    },
  });
}

defineRecordScreenshot('consent', {
  account: createSeedAccount({
    user: { aiConsentAt: null },
    draws: [createSpunDraw()],
  }),
  expectedText: 'No person listens',
});
defineRecordScreenshot('denied-microphone', {
  configure: ({ permissions }) => permissions.setStatus('microphone', 'denied'),
  expectedText: 'Spoke needs your microphone',
});
defineRecordScreenshot('denied-camera', {
  configure: ({ permissions }) => permissions.setStatus('camera', 'denied'),
  expectedText: 'Camera access is off',
});
defineRecordScreenshot('no-camera', {
  configure: ({ recorder }) => recorder.setFrontCamera(false),
  expectedText: 'No camera found',
});
defineRecordScreenshot('storage-low', {
  configure: ({ fileSystem }) => fileSystem.setFreeBytes(120_000_000),
  expectedText: 'Your phone is low on space',
});
defineRecordScreenshot('storage-full', {
  configure: ({ fileSystem }) => fileSystem.setFreeBytes(0),
  expectedText: 'Your phone is full',
});

for (const kind of MEDIA_KINDS) {
  defineRecordScreenshot(`${kind}-ready`, {
    steps: context => selectMode(context, kind),
    expectedText: 'Take a breath',
  });
  defineRecordScreenshot(`${kind}-countdown`, {
    async steps(context) {
      await selectMode(context, kind);
      await pressButton(context.page, 'Start recording');
    },
    expectedText: 'Get ready',
  });
  defineRecordScreenshot(`${kind}-recording`, {
    steps: context => recordForSeconds(context, 42, kind),
    expectedText: '0:42',
  });
  defineRecordScreenshot(`${kind}-good-length`, {
    steps: context => recordForSeconds(context, 72, kind),
    expectedText: 'Good length',
  });
  defineRecordScreenshot(`${kind}-near-limit`, {
    account: createSeedAccount({
      draws: [createSpunDraw({ challengeId: LONGEST_PROMPT_CHALLENGE_ID })],
    }),
    steps: context => recordForSeconds(context, 171, kind),
    expectedText: 'Time to wrap up',
  });
}

defineRecordScreenshot('too-short', {
  async steps(context) {
    await recordForSeconds(context, 12);
    await pressButton(context.page, 'Stop recording');
  },
  expectedText: 'Too short to score',
});
for (const [name, durationSec] of [
  ['interrupted', 47],
  ['interrupted-early', 9],
] as const) {
  defineRecordScreenshot(name, {
    async steps(context) {
      await recordForSeconds(context, durationSec);
      await context.services.evaluate(({ recorder }) => recorder.interrupt());
    },
    expectedText: 'Recording interrupted',
  });
}
for (const [name, buttonName] of [
  ['discard-leave', 'Close'],
  ['discard-retake', 'Retake'],
] as const) {
  defineRecordScreenshot(name, {
    async steps(context) {
      await recordForSeconds(context, 42);
      await pressButton(context.page, buttonName);
    },
    expectedText: 'Keep recording',
  });
}
defineRecordScreenshot('recorder-error', {
  configure: ({ recorder }) =>
    recorder.setCameraError(new Error('Camera in use')),
  isErrorExpected: true,
  expectedText: "We couldn't record",
});
defineRecordScreenshot('save-failed', {
  async steps(context) {
    await recordForSeconds(context, 94);
    await context.services.evaluate(({ keyValueStorage }) =>
      keyValueStorage.setWriteError(new Error('Disk full')),
    );
    await pressButton(context.page, 'Stop recording');
  },
  isErrorExpected: true,
  expectedText: "We couldn't finish saving",
});
