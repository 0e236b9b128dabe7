import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { useAppNavigation } from 'navigation/useAppNavigation';

import { Notice } from './Notice';

const ICONS = { unknownChallenge: Download, retakeUnavailable: CircleCheck };

export function UnavailableNotice({ reason }: { reason: keyof typeof ICONS }) {
  const { t } = useTranslation('record');
  const navigation = useAppNavigation();
  return (
    <Notice
      icon={ICONS[reason]}
      title={t(`${reason}.title`)}
      body={t(`${reason}.body`)}
      actions={
        <Button
          label={t('actions.goBack')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
