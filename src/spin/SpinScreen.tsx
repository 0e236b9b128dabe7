import { useState } from 'react';

import { useTodayPractice } from 'src/home/useTodayPractice';

import { ChallengeView } from './ChallengeView';
import { WheelView } from './WheelView';

export function SpinScreen() {
  const { draw, session } = useTodayPractice();
  // The draw is saved before the animation, so the wheel stays until the animation ends.
  const [isSpinning, setIsSpinning] = useState(false);

  return draw && !isSpinning ? (
    <ChallengeView draw={draw} session={session} />
  ) : (
    <WheelView isSpinning={isSpinning} onSpinningChange={setIsSpinning} />
  );
}
