import { AccountSection } from './AccountSection';
import { AnswerSection } from './AnswerSection';
import { ClockSection } from './ClockSection';
import { DisplaySection } from './DisplaySection';
import { FailureSection } from './FailureSection';
import { PermissionSection } from './PermissionSection';
import { PhoneFrame } from './PhoneFrame';
import { PhoneSection } from './PhoneSection';
import { StoreSection } from './StoreSection';
import { usePreviewStatus } from './usePreviewStatus';

export function PreviewPage() {
  const {
    hasRealAiService,
    isBackendReachable,
    nextReminder,
    now,
    signInCode,
  } = usePreviewStatus();
  return (
    <main>
      <PhoneFrame />
      <aside aria-label="Dev panel">
        <h1>Spoke preview</h1>
        <p>
          The real app and its Cloud Functions, on the Firebase emulators. Mail,
          media storage, the app store and the phone's hardware are local fakes.
        </p>
        {!isBackendReachable && (
          <p role="alert">
            The backend is unreachable. Start it with npm run dev, then reload.
          </p>
        )}
        <div className="sections">
          <AccountSection signInCode={signInCode} />
          <AnswerSection hasRealAiService={hasRealAiService} />
          <ClockSection now={now} nextReminder={nextReminder} />
          <PhoneSection />
          <PermissionSection />
          <DisplaySection />
          <FailureSection hasRealAiService={hasRealAiService} />
          <StoreSection />
        </div>
      </aside>
    </main>
  );
}
