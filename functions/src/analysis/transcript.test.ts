import fc from 'fast-check';

import { createAlignedWords } from 'dev/testing/analysis/answers';
import { splitWords } from 'domain/words';

import { buildTranscript } from './transcript';

const WORDS = ['I', 'um', 'Then', 'done', '3.5', '£20', 'Dr', 'café', 'p.m'];
const SEPARATORS = [' ', '. ', '.', ',', '—', '\r\n', ' “', '” ', ' [music] '];

/** Generates a messy transcription and an alignment with restored words at any index. */
const alignmentArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(...SEPARATORS)), {
    minLength: 1,
    maxLength: 60,
  })
  .map(pairs => pairs.flat().join(''))
  .chain(transcription =>
    fc.array(fc.nat(60)).map(restoredIndexes => {
      const alignedWords = createAlignedWords(transcription);
      for (const index of restoredIndexes) {
        alignedWords.splice(index, 0, ...createAlignedWords('+uh'));
      }
      return { transcription, alignedWords };
    }),
  );

describe('buildTranscript', () => {
  it('inserts restored words at the start, in the middle and at the end', () => {
    const { text } = buildTranscript(
      'I rang them.\nThey laughed.',
      createAlignedWords('+um I +uh +um rang them. They laughed. +uh'),
    );

    expect(text).toBe('um I uh um rang them.\nThey laughed. uh');
  });

  it('quotes a sentence without its restored words', () => {
    const { sentences } = buildTranscript(
      'Yes. I rang them — all 40.',
      createAlignedWords('Yes. +um I rang +uh them all 40.'),
    );

    expect(sentences[1]).toEqual({
      startIndex: 1,
      endIndex: 8,
      quotation: 'I rang them — all 40.',
      quotationRange: { startIndex: 2, endIndex: 8 },
    });
  });

  it('omits a transcribed um from the start of a quotation', () => {
    const { sentences } = buildTranscript('Um, I rang, uh, all of them.', []);

    expect(sentences[0].quotation).toBe('I rang, uh, all of them.');
  });

  it('keeps "the ER" at the end of a quotation', () => {
    const { sentences } = buildTranscript('I drove him to the ER.', []);

    expect(sentences[0].quotation).toBe('I drove him to the ER.');
  });

  it('has one word timing per word of any restored transcript', () => {
    fc.assert(
      fc.property(alignmentArbitrary, ({ transcription, alignedWords }) => {
        const { text, wordTimings } = buildTranscript(
          transcription,
          alignedWords,
        );

        expect(wordTimings.map(word => word.text)).toEqual(splitWords(text));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('quotes only exact substrings of any transcription', () => {
    fc.assert(
      fc.property(alignmentArbitrary, ({ transcription, alignedWords }) => {
        const { sentences } = buildTranscript(transcription, alignedWords);

        for (const { quotation } of sentences) {
          expect(transcription).toContain(quotation);
        }
      }),
      { seed: 1 },
    );
  });
});
