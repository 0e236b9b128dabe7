import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';

import type { SetupProblem } from '../capabilities';
import type { CaptureSetup } from '../useCaptureSetup';
import { Notice } from './Notice';

interface SetupNoticeProps {
  problem: SetupProblem;
  setup: CaptureSetup;
}

export function SetupNotice({ problem, setup }: SetupNoticeProps) {
  const { t } = useTranslation('record');
  const settingsButton = (
    <Button label={t('actions.openSettings')} onPress={setup.openSettings} />
  );

  switch (problem) {
    case 'microphone_denied':
      return (
        <Notice
          icon={MicOff}
          title={t('microphoneDenied.title')}
          body={t('microphoneDenied.body')}
          actions={settingsButton}
        />
      );
    case 'camera_denied':
      return (
        <Notice
          icon={VideoOff}
          title={t('cameraDenied.title')}
          body={t('cameraDenied.body')}
          actions={
            <>
              {settingsButton}
              <Button
                variant="outline"
                label={t('actions.useAudioOnly')}
                onPress={() => setup.selectMediaKind('audio')}
              />
            </>
          }
        />
      );
    case 'storage_full':
      return (
        <Notice
          icon={HardDrive}
          tone="warning"
          title={t('storageFull.title')}
          body={t('storageFull.body')}
          actions={
            <Button
              label={t('actions.checkAgain')}
              onPress={setup.requestCheck}
            />
          }
        />
      );
  }
}
