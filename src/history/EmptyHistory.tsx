import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { StateView } from 'components/StateView';
import { useAppNavigation } from 'navigation/useAppNavigation';

export function EmptyHistory() {
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();

  return (
    <StateView
      icon={AudioLines}
      title={t('empty.title')}
      body={t('empty.body')}
    >
      <Button
        label={t('empty.action')}
        onPress={() => navigation.navigate('Spin')}
      />
    </StateView>
  );
}
