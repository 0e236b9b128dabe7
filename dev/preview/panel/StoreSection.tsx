import { STORE_OUTCOMES } from 'dev/fakeBilling';
import { STORE_STATUSES } from 'dev/fakes/billing/createFakeStoreAccount';

import { ActionButton } from './ActionButton';
import { runInApp } from './appFrame';
import { createOptions } from './createOptions';
import { Section } from './Section';
import { SettingField } from './SettingField';

export function StoreSection() {
  return (
    <Section title="App store">
      <SettingField
        name="storeOutcome"
        label="Purchase result"
        options={createOptions(STORE_OUTCOMES)}
      />
      <ActionButton
        label="Approve the pending purchase"
        action={() =>
          runInApp(({ services }) => services.billing.approvePendingPurchase())
        }
      />
      <p>Set the subscription that Restore finds, until the next relaunch:</p>
      <div className="button-row">
        {Object.entries(createOptions(STORE_STATUSES)).map(
          ([label, status]) => (
            <ActionButton
              key={status}
              label={label}
              action={() =>
                runInApp(({ services }) => services.billing.setStatus(status))
              }
            />
          ),
        )}
      </div>
    </Section>
  );
}
