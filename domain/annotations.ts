/** Square and angle brackets never hold speech: "[Music]", "[00:12]", "<unk>". */
const BRACKETED_TEXT = /\[[^[\]]{0,60}\]|<\/?[a-z|][^<>]{0,60}>/gi;

/** Parentheses and asterisks hold either speech or a description of up to three words. */
const SHORT_ASIDE = /[(*] ?[a-z_-]+( [a-z_-]+){0,2} ?[)*]/gi;

const SOUND_DESCRIPTION =
  /\b(applause|beep|blank_audio|breath|chuckl|cough|crosstalk|exhal|inaudible|indistinct|inhal|laugh|music|noise|paus|sigh|silence|sniff|throat|unintelligible)(e?s?|ing|ter)\b/i;

function maskText(text: string): string {
  return ' '.repeat(text.length);
}

/** Replaces non-speech annotations with spaces, so that character offsets stay valid. */
export function maskAnnotations(transcript: string): string {
  return transcript
    .replace(BRACKETED_TEXT, maskText)
    .replace(SHORT_ASIDE, aside =>
      SOUND_DESCRIPTION.test(aside) ? maskText(aside) : aside,
    );
}
