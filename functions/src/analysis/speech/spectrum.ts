import {
  mean,
  median,
  quantile,
  standardDeviation,
  sumSimple,
} from 'simple-statistics';

export const SPECTRA_PER_SEC = 100;

/** The mel bands below about 2 kHz, where vowels are loud and breath is not. */
const VOWEL_BAND_COUNT = 14;
const COEFFICIENT_COUNT = 9;
const MIN_LOUD_LEVEL_DB = -18;
/** In noise the threshold rises to this fraction of the noise floor's level in dB. */
const NOISE_FLOOR_FRACTION = 0.6;
/** The change at a spectrum is measured between its neighbours at this distance. */
const CHANGE_RADIUS = 2;

/** 10 ms of audio, relative to the loud part of its recording, so independent of voice and microphone. */
export interface Spectrum {
  levelDb: number;
  isLoud: boolean;
  /** Standard scores of cepstral coefficients 1 to 8, which describe the vowel quality. */
  shape: number[];
  /** The speed of spectral change; 1 is the median of the speaker. */
  changeRate: number;
}

export function getSpectrumIndex(timeSec: number): number {
  return Math.max(0, Math.round(timeSec * SPECTRA_PER_SEC));
}

export function calculateDistance(
  first: readonly number[],
  second: readonly number[],
): number {
  return Math.sqrt(
    sumSimple(first.map((value, index) => (value - (second[index] ?? 0)) ** 2)),
  );
}

function calculateLevels(spectrogram: readonly number[][]): number[] {
  const levels = spectrogram.map(
    bands =>
      10 *
      Math.log10(sumSimple(bands.slice(0, VOWEL_BAND_COUNT).map(Math.exp))),
  );
  const speechLevelDb = quantile(levels, 0.95);
  return levels.map(levelDb => levelDb - speechLevelDb);
}

/** Applies the discrete cosine transform to each row. */
function calculateCepstra(spectrogram: readonly number[][]): number[][] {
  const bandCount = spectrogram[0]?.length ?? 0;
  const basis = Array.from({ length: COEFFICIENT_COUNT }, (_row, order) =>
    Array.from({ length: bandCount }, (_column, band) =>
      Math.cos((Math.PI * order * (band + 0.5)) / bandCount),
    ),
  );
  return spectrogram.map(bands =>
    basis.map(weights =>
      weights.reduce(
        (total, weight, band) => total + weight * (bands[band] ?? 0),
        0,
      ),
    ),
  );
}

/** `spectrogram` holds the natural logarithm of the mel band energies of each 10 ms. */
export function analyseSpectra(spectrogram: readonly number[][]): Spectrum[] {
  const levels = calculateLevels(spectrogram);
  const minLoudLevelDb = Math.max(
    MIN_LOUD_LEVEL_DB,
    NOISE_FLOOR_FRACTION * quantile(levels, 0.05),
  );
  const rows = calculateCepstra(spectrogram).map(
    (cepstrum, index, cepstra) => ({
      levelDb: levels[index] ?? 0,
      // Coefficient 0 is the level.
      coefficients: cepstrum.slice(1),
      change: calculateDistance(
        cepstra[index - CHANGE_RADIUS] ?? cepstrum,
        cepstra[index + CHANGE_RADIUS] ?? cepstrum,
      ),
    }),
  );

  const loudRows = rows.filter(row => row.levelDb >= minLoudLevelDb);
  const medianChange = median(loudRows.map(row => row.change));
  const distributions = Array.from(
    { length: COEFFICIENT_COUNT - 1 },
    (_, index) => {
      const values = loudRows.map(row => row.coefficients[index] ?? 0);
      return { average: mean(values), deviation: standardDeviation(values) };
    },
  );
  return rows.map(({ levelDb, coefficients, change }) => ({
    levelDb,
    isLoud: levelDb >= minLoudLevelDb,
    shape: distributions.map(
      ({ average, deviation }, index) =>
        ((coefficients[index] ?? 0) - average) / deviation,
    ),
    changeRate: change / medianChange,
  }));
}
