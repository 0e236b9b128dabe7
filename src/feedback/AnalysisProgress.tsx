import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from 'components/CheckCircle';
import { Icon } from 'components/Icon';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { ProgressRing } from 'components/ProgressRing';
import { Spinner } from 'components/Spinner';
import { StateView } from 'components/StateView';
import { MIN_TOUCH_SIZE } from 'constants/theme/layout';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';

import { FeedbackLayout } from './FeedbackLayout';
import { RetakeButton } from './RetakeButton';

const STEP_COUNT = 3;

export function AnalysisProgress({
  session,
  phase,
}: {
  session: Session;
  phase: 'uploading' | 'analysing';
}) {
  const { t } = useTranslation('feedback');
  const isUploading = phase === 'uploading';
  const uploadedFraction = useAccountState(state =>
    isUploading ? (state.uploadProgress[session.id] ?? 0) : 1,
  );
  const spinner = (
    <View style={styles.spinner}>
      <Spinner />
    </View>
  );

  return (
    <FeedbackLayout
      footer={
        <View style={styles.footer}>
          {isUploading && <RetakeButton session={session} variant="text" />}
        </View>
      }
    >
      <StateView
        title={t(`progress.${phase}`)}
        body={t('progress.body')}
        illustration={
          <ProgressRing
            fraction={(1 + uploadedFraction) / STEP_COUNT}
            size={124}
            trackColor="strongTrack"
          >
            <Icon icon={AudioLines} size={44} tone="primary" />
          </ProgressRing>
        }
      >
        <ListGroup>
          <ListRow
            leading={<CheckCircle isChecked />}
            title={t('progress.saved')}
          />
          {isUploading ? (
            <ListRow
              leading={spinner}
              title={t('progress.uploadingStep')}
              value={t('progress.percentage', {
                percentage: Math.round(uploadedFraction * 100),
              })}
            />
          ) : (
            <ListRow
              leading={<CheckCircle isChecked />}
              title={t('progress.uploaded')}
            />
          )}
          <ListRow
            leading={isUploading ? <CheckCircle isChecked={false} /> : spinner}
            title={t('progress.scoring')}
          />
        </ListGroup>
      </StateView>
    </FeedbackLayout>
  );
}

// These sizes keep the layout still when the upload ends.
const styles = StyleSheet.create({
  spinner: { width: 24 },
  footer: { minHeight: MIN_TOUCH_SIZE },
});
