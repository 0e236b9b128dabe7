import type { Tip } from 'domain/feedback';
import type { Skill } from 'domain/goal';

/** The tip for a session whose lowest score is the key. */
export const TIPS: Record<Skill, Omit<Tip, 'startSec'>> = {
  clarity: {
    action: 'Say your main point in the first sentence.',
    evidence: 'Your point only arrived halfway through.',
  },
  confidence: {
    action: 'State your view without a warm-up phrase.',
    evidence: 'You softened your best claim just before you made it.',
  },
  pace: {
    action: 'Give each sentence one steady breath.',
    evidence: 'Your speed drifted in the middle of the story.',
  },
  presence: {
    action: 'Pause before your last line.',
    evidence: 'You sped up just as you reached the lesson.',
  },
  charisma: {
    action: 'Add one detail that your listener can picture.',
    evidence: 'The middle told us what happened, but not how it felt.',
  },
};

export const CONFIDENCE_NOTES = {
  steady: [
    'You told it in plain words. Your voice stayed steady until the last sentence.',
    'You sounded sure of your story, and you let the key moment land.',
  ],
  hesitant: [
    'You started carefully and sounded surer as the story went on.',
    'Your point was good. A few hesitations made it sound less certain than it is.',
  ],
};

export const STRUCTURE_NOTES = {
  opening: ['You set the scene at once.', 'Your first line made us curious.'],
  body: ['One story, told in order.', 'Real details carried the middle.'],
  close: [
    'You finished on a clear takeaway.',
    'The ending answered the opening.',
  ],
  missingClose: [
    'It trailed off. End on the lesson.',
    'Add one line that sums it up.',
  ],
};
