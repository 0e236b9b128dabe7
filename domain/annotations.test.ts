import { maskAnnotations } from './annotations';

describe('maskAnnotations', () => {
  it.each([
    '[music]',
    '[BLANK_AUDIO]',
    '[00:00:01.000 --> 00:00:04.500]',
    '<unk>',
    '(laughs)',
    '(Upbeat music playing)',
    '(clears throat)',
    '(pause)',
    '*sighs*',
  ])('masks %s', annotation => {
    expect(maskAnnotations(annotation).trim()).toBe('');
  });

  it.each([
    'Priya (my manager) agreed',
    'it was *really* good',
    'my hobby (I write music at the weekend) helps',
    'the show (a musical) sold out',
    'costs < 5 and sales > 9',
  ])('keeps the speech in "%s"', transcript => {
    expect(maskAnnotations(transcript)).toBe(transcript);
  });

  it('preserves character offsets', () => {
    expect(maskAnnotations('a [noise] b')).toBe('a         b');
  });
});
