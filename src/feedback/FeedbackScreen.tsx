import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { StateView } from 'components/StateView';
import { isScoredSession } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import type { ScreenProps } from 'navigation/routes';
import { selectSessionPhase } from 'store/sessionPhase';

import { AnalysisProgress } from './AnalysisProgress';
import { FeedbackLayout } from './FeedbackLayout';
import { ScoredFeedback } from './ScoredFeedback';
import { SessionNotice } from './SessionNotice';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation('feedback');
  const session = useAccountState(
    state => state.sessions[route.params.sessionId],
  );
  const phase = useAccountState(
    state => session && selectSessionPhase(state, session),
  );

  if (!session || !phase) {
    return (
      <FeedbackLayout>
        <StateView
          icon={Trash}
          title={t('notices.deleted.title')}
          body={t('notices.deleted.body')}
        />
      </FeedbackLayout>
    );
  }
  if (isScoredSession(session)) {
    return <ScoredFeedback key={session.id} session={session} />;
  }
  if (phase === 'uploading' || phase === 'analysing') {
    return <AnalysisProgress session={session} phase={phase} />;
  }
  return <SessionNotice session={session} phase={phase} />;
}
