import { containsDailyWord } from './dailyWordUse';
import { tokeniseTranscript } from './words';

describe('containsDailyWord', () => {
  it.each([
    ['“CANDID,”', 'candid'],
    ['candidly', 'candid'],
    ['embarks', 'embark'],
    ['embarked', 'embark'],
    ['honed', 'hone'],
    ['honing', 'hone'],
    ['glitches', 'glitch'],
    ['deterred', 'deter'],
    ['side-stepping', 'sidestep'],
    ['verified', 'verify'],
    ['analogies', 'analogy'],
    ['murkier', 'murky'],
    ['subtly', 'subtle'],
    ['sporadically', 'sporadic'],
    ['mentor’s', 'mentor'],
    ['criteria', 'criterion'],
    ['forwent', 'forgo'],
    ['cliches', 'cliché'],
    ['savored', 'savour'],
    ['galvanizing', 'galvanise'],
    ['lackluster', 'lacklustre'],
    ['grueling', 'gruelling'],
    ['distills', 'distil'],
    ['skeptical', 'sceptical'],
  ])('accepts %s for %s', (spokenWord, dailyWord) => {
    const tokens = tokeniseTranscript(`I said ${spokenWord} today`);

    expect(containsDailyWord(tokens, dailyWord)).toBe(true);
  });

  it.each([
    ['candidate', 'candid'],
    ['honest', 'hone'],
    ['phone', 'hone'],
    ['basket', 'bask'],
    ['determine', 'deter'],
    ['hardly', 'hardy'],
    ["haven't", 'haven'],
    ['awesome', 'awe'],
  ])('rejects %s for %s', (spokenWord, dailyWord) => {
    const tokens = tokeniseTranscript(`I said ${spokenWord} today`);

    expect(containsDailyWord(tokens, dailyWord)).toBe(false);
  });
});
