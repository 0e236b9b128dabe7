import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { Spinner } from 'components/Spinner';
import { StateView } from 'components/StateView';
import { MIN_RECORDING_SEC } from 'domain/media';
import { formatDuration } from 'i18n/format';
import type { RecordParams } from 'navigation/routes';

import type { OutcomeState } from '../recordingState';
import type { RecordScreenModel } from '../useRecordScreen';
import { InterruptedNotice } from './InterruptedNotice';
import { Notice } from './Notice';

interface OutcomeNoticeProps {
  state: OutcomeState;
  params: RecordParams;
  model: RecordScreenModel;
}

export function OutcomeNotice({ state, params, model }: OutcomeNoticeProps) {
  const { t } = useTranslation(['record', 'common']);
  const { setup, discardRecording, saveRecording } = model;

  function retryWithAudio() {
    setup.selectMediaKind('audio');
    discardRecording();
  }

  switch (state.phase) {
    case 'too_short':
      return (
        <Notice
          icon={state.isInterrupted ? CirclePause : Timer}
          title={t(
            state.isInterrupted ? 'interrupted.title' : 'tooShort.title',
          )}
          body={t(
            state.isInterrupted ? 'interrupted.tooShortBody' : 'tooShort.body',
            {
              duration: formatDuration(state.durationSec),
              minSec: MIN_RECORDING_SEC,
            },
          )}
          actions={
            <Button
              icon={RotateCcw}
              label={t('controls.retake')}
              onPress={discardRecording}
            />
          }
        />
      );
    case 'interrupted':
      return (
        <InterruptedNotice
          draft={state.draft}
          params={params}
          onSave={saveRecording}
          onDiscard={discardRecording}
        />
      );
    case 'failed':
      return (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t('failed.title')}
          body={t(`failed.${setup.mediaKind}`)}
          actions={
            <>
              <Button
                label={t('common:actions.retry')}
                onPress={discardRecording}
              />
              {setup.mediaKind === 'video' && (
                <Button
                  variant="outline"
                  label={t('actions.useAudioOnly')}
                  onPress={retryWithAudio}
                />
              )}
            </>
          }
        />
      );
    case 'save_failed':
      return (
        <Notice
          icon={HardDrive}
          tone="warning"
          title={t('saveFailed.title')}
          body={t('saveFailed.body')}
          actions={
            <Button label={t('common:actions.retry')} onPress={saveRecording} />
          }
        />
      );
    case 'saving':
    case 'saved':
      return (
        <Screen>
          <StateView
            illustration={<Spinner size="large" />}
            title={t('saving')}
          />
        </Screen>
      );
  }
}
