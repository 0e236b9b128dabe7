export const SAMPLES = [
  { id: 'confident', title: 'Confident: a clear story at a good pace' },
  { id: 'hesitant', title: 'Hesitant: slow, with fillers and long pauses' },
  { id: 'rushed', title: 'Rushed: a fast pitch with no pauses' },
  { id: 'steady', title: 'Steady: 240 words and 5 fillers in 120 s' },
] as const;

export type SampleId = (typeof SAMPLES)[number]['id'];

/** The response header that holds the duration of a sample recording. */
export const DURATION_HEADER = 'X-Duration-Sec';
