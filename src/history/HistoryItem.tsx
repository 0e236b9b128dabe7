import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Divider } from 'components/Divider';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Session } from 'domain/session';
import { useThemedStyles } from 'hooks/useTheme';
import { useAppNavigation } from 'navigation/useAppNavigation';

import type { RowAttributes } from './rowAttributes';
import { SessionRow } from './SessionRow';
import { WeekHeading } from './WeekHeading';

interface HistoryItemProps extends RowAttributes {
  session: Session;
  onDelete: (session: Session) => void;
}

/** One session, drawn as a slice of its week's card. */
export const HistoryItem = memo(function HistoryItemContent({
  session,
  isFirstOfWeek,
  isLastOfWeek,
  isPractice,
  onDelete,
}: HistoryItemProps) {
  const { t } = useTranslation('history');
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const isSwiped = useRef(false);

  /** The press that ends a swipe, or closes a swiped row, does not open the session. */
  function handlePress() {
    if (!isSwiped.current) {
      navigation.navigate('Feedback', { sessionId: session.id });
    }
  }

  function renderDeleteButton(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ) {
    function handleDelete() {
      swipeable.close();
      onDelete(session);
    }
    // Screen readers use the row's accessibility action instead.
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={handleDelete}
        style={styles.deleteButton}
      >
        <Icon icon={Trash} tone="onPrimary" />
        <Text variant="caption" weight="medium" tone="onPrimary">
          {t('delete.action')}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {isFirstOfWeek && <WeekHeading date={session.date} />}
      <View
        style={[
          styles.slice,
          isFirstOfWeek && styles.first,
          isLastOfWeek && styles.last,
        ]}
      >
        {!isFirstOfWeek && <Divider isInset />}
        <Swipeable
          overshootRight={false}
          renderRightActions={renderDeleteButton}
          onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
          onSwipeableClose={() => (isSwiped.current = false)}
          childrenContainerStyle={styles.row}
        >
          <SessionRow
            session={session}
            isPractice={isPractice}
            onPress={handlePress}
            onDelete={() => onDelete(session)}
          />
        </Swipeable>
      </View>
    </>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    slice: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: { backgroundColor: colors.card },
    deleteButton: {
      minWidth: 84,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      backgroundColor: colors.dangerFill,
    },
  });
