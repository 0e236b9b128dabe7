import { extractCodeDigits } from './codeDigits';

it.each([
  '123456',
  '123 456',
  '123-456',
  ' 123456\n',
  '１２３４５６',
  'Your code is 123456. It works for 10 minutes.',
])('extracts 123456 from %j', text => {
  expect(extractCodeDigits(text, '')).toBe('123456');
});

it('appends a typed digit', () => {
  expect(extractCodeDigits('123', '12')).toBe('123');
});

it('ignores a seventh digit', () => {
  expect(extractCodeDigits('1234567', '123456')).toBe('123456');
});

it('replaces typed digits with a pasted code', () => {
  expect(extractCodeDigits('99123 456', '99')).toBe('123456');
});
