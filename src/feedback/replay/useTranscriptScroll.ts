import { type ComponentRef, useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from 'hooks/useServices';

/** The part of the previous row that stays visible. */
const CONTEXT_HEIGHT = 40;
/** After a drag, the transcript stays where the user left it for this long. */
const DRAG_TIMEOUT_MS = 4000;

/** Keeps the row at `activeRowIndex` in view. */
export function useTranscriptScroll(activeRowIndex: number) {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowOffsets = useRef<number[]>([]);
  const lastDragAt = useRef(0);

  const scrollToActiveRow = useCallback(() => {
    const offset = rowOffsets.current[activeRowIndex];
    if (
      offset !== undefined &&
      clock.now() - lastDragAt.current > DRAG_TIMEOUT_MS
    ) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, offset - CONTEXT_HEIGHT),
        animated: !isMotionReduced,
      });
    }
  }, [activeRowIndex, clock, isMotionReduced]);

  useEffect(scrollToActiveRow, [scrollToActiveRow]);

  return {
    scrollRef,
    handleDrag() {
      lastDragAt.current = clock.now();
    },
    handleRowLayout(rowIndex: number, offset: number) {
      rowOffsets.current[rowIndex] = offset;
      if (rowIndex === activeRowIndex) {
        scrollToActiveRow();
      }
    },
  };
}
