import { CODE_LENGTH } from 'domain/signIn';

/**
 * Returns the digits to show after the input's text changes from `previousCode` to
 * `text`. A whole code that is pasted after typed digits replaces them.
 */
export function extractCodeDigits(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(
    0,
    CODE_LENGTH,
  );
}
