import {
  TEST_ACCOUNT_NAMES,
  type TestAccountName,
} from 'dev/seed/testAccounts';
import type { SignInCode } from 'dev/servers/control/controlClient';
import { RECORDED_SESSION_COUNT } from 'dev/testLogins/testLoginClient';
import { toCalendarDate } from 'domain/timeZone';

import { device } from '../adapters/device';
import { previewClock } from '../settings';
import { ActionButton } from './ActionButton';
import { runInApp } from './appFrame';
import { Section } from './Section';

const LOGIN_LABELS: Record<TestAccountName, string> = {
  new: 'New',
  'two-sessions': 'Two sessions',
  free: 'Free, eight weeks',
  pro: 'Pro, eight weeks',
  expired: 'Expired',
  'three-years': 'Three years',
};

function signInAs(name: TestAccountName) {
  const today = toCalendarDate(previewClock.now(), device.getTimeZone());
  return runInApp(controls => controls.signInToTestLogin({ name, today }));
}

export function AccountSection({
  signInCode,
}: {
  signInCode: SignInCode | null;
}) {
  return (
    <Section title="Sign in">
      <div className="sign-in-code">
        <output aria-label="Latest sign-in code">
          {signInCode?.code ?? '······'}
        </output>
        <p>
          {signInCode
            ? `Latest code, sent to ${signInCode.email}`
            : 'Enter any address in the app. Its code appears here.'}
        </p>
      </div>
      <div className="button-grid">
        {TEST_ACCOUNT_NAMES.map(name => (
          <ActionButton
            key={name}
            label={LOGIN_LABELS[name]}
            action={() => signInAs(name)}
          />
        ))}
      </div>
      <p>
        A test login is generated again at each tap. Only its newest{' '}
        {RECORDED_SESSION_COUNT} sessions have a recording.
      </p>
    </Section>
  );
}
