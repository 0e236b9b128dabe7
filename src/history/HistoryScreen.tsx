import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ConfirmSheet } from 'components/ConfirmSheet';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { useAccountState } from 'hooks/useAccount';
import { useBottomInset } from 'hooks/useBottomInset';
import { selectSessionsNewestFirst } from 'store/selectors';

import { EmptyHistory } from './EmptyHistory';
import { HistoryItem } from './HistoryItem';
import { getRowAttributes } from './rowAttributes';
import { useSessionDeletion } from './useSessionDeletion';

/** Touches wait while a batch renders, and the default of 10 rows takes as long as opening the screen. */
const ROWS_PER_BATCH = 3;

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const paddingBottom = useBottomInset();
  const sessions = useAccountState(selectSessionsNewestFirst);
  const {
    confirmationBody,
    isConfirming,
    requestDeletion,
    confirmDeletion,
    cancelDeletion,
  } = useSessionDeletion();

  return (
    <Screen layout="list">
      <FlatList
        data={sessions}
        renderItem={({ item, index }) => (
          <HistoryItem
            session={item}
            onDelete={requestDeletion}
            {...getRowAttributes(sessions, index)}
          />
        )}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={5}
        ListHeaderComponent={
          <Text role="heading" variant="display">
            {t('title')}
          </Text>
        }
        ListEmptyComponent={EmptyHistory}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('delete.title')}
        body={confirmationBody}
        confirmLabel={t('delete.confirm')}
        cancelLabel={t('delete.cancel')}
        onConfirm={confirmDeletion}
        onCancel={cancelDeletion}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
