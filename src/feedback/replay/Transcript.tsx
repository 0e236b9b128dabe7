import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from 'components/Card';
import { spacing } from 'constants/theme/layout';
import type { Feedback } from 'domain/feedback';
import { findWordIndexAt } from 'domain/moments';

import type { Playback } from './playback';
import { TranscriptRow } from './TranscriptRow';
import { createTranscriptRows } from './transcriptRows';
import { useTranscriptScroll } from './useTranscriptScroll';

export function Transcript({
  feedback,
  playback,
}: {
  feedback: Feedback;
  playback: Playback;
}) {
  const rows = useMemo(() => createTranscriptRows(feedback), [feedback]);
  const activeWordIndex = useStore(playback.store, state =>
    findWordIndexAt(feedback.wordTimings, state.positionSec),
  );
  const activeRowIndex = rows.findIndex(
    ({ endIndex }) => activeWordIndex < endIndex,
  );
  const { scrollRef, handleDrag, handleRowLayout } =
    useTranscriptScroll(activeRowIndex);

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        onScrollBeginDrag={handleDrag}
        onScrollEndDrag={handleDrag}
        contentContainerStyle={styles.content}
      >
        {rows.map((row, rowIndex) => (
          <View
            key={row.startIndex}
            onLayout={event =>
              handleRowLayout(rowIndex, event.nativeEvent.layout.y)
            }
          >
            <TranscriptRow
              words={row.words}
              activeWordIndex={
                rowIndex === activeRowIndex ? activeWordIndex : null
              }
              onPlay={playback.playFrom}
            />
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.md },
});
