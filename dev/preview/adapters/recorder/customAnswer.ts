import { get, set } from 'idb-keyval';

const STORAGE_KEY = 'custom-answer';

/** A recording and the transcript that the fake AI server returns for it. */
interface CustomAnswer {
  recording: File;
  transcript: string;
}

export function saveCustomAnswer(answer: CustomAnswer): Promise<void> {
  return set(STORAGE_KEY, answer);
}

export async function loadCustomAnswer(): Promise<CustomAnswer> {
  const answer = await get<CustomAnswer>(STORAGE_KEY);
  if (!answer) {
    throw new Error(
      'The answer setting is "custom", but no recording is stored',
    );
  }
  return answer;
}
