import type { Segment } from './decoder';
import type { Spectrum } from './spectrum';

export type WordSegment = Extract<Segment, { kind: 'word' }>;

export interface Alignment {
  segments: Segment[];
  spectra: Spectrum[];
  /** The alternatives of each transcript word, most common first. */
  pronunciations: string[][];
}
