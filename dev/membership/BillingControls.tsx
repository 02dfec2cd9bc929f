import { useContext, useState, type ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { Choices } from '@/src/components/ui/Choices';
import { Section } from '@/src/components/ui/Section';
import { useGate } from '@/src/hooks/membership/useGate';
import { useAction } from '@/src/hooks/useAction';
import { AccountContext, useAccount } from '@/src/hooks/useServices';
import type { Outcome } from './instantBilling';

export interface StoreSettings {
  store: 'instant' | 'production';
  outcome: Outcome;
}

export interface StoreSwitch {
  get(): StoreSettings;
  set(changes: Partial<StoreSettings>): void;
}

function ExpireButton(): ReactNode {
  const { api, membership } = useAccount();
  const { tier } = useGate();
  const expire = useAction(async () => {
    await api.send({ method: 'PUT', url: '/dev/membership', data: { tier, daysLeft: -1 } });
    await membership.refresh();
  });
  return (
    <Button
      variant="secondary"
      label="Expire the membership"
      disabled={tier === 'none'}
      busy={expire.busy}
      onPress={expire.run}
    />
  );
}

export function BillingControls({ billing }: { billing: StoreSwitch }): ReactNode {
  const account = useContext(AccountContext);
  const [settings, setSettings] = useState(billing.get);

  function change(changes: Partial<StoreSettings>): void {
    billing.set(changes);
    setSettings(billing.get());
  }

  return (
    <Section title="Billing">
      <Choices
        label="Store"
        value={settings.store}
        onChange={(store) => change({ store })}
        options={[
          { value: 'instant', label: 'Instant' },
          { value: 'production', label: 'Production' },
        ]}
      />
      <Choices
        label="The instant store's answer"
        disabled={settings.store !== 'instant'}
        value={settings.outcome}
        onChange={(outcome) => change({ outcome })}
        options={[
          { value: 'grant', label: 'Granted' },
          { value: 'cancel', label: 'Cancelled' },
          { value: 'fail', label: 'Declined' },
          { value: 'unreachable', label: 'No answer' },
        ]}
      />
      {account && <ExpireButton />}
    </Section>
  );
}
