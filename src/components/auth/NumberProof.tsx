import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge, PhoneEntry, Proof } from '@/src/contract/auth';
import { Button } from '../ui/Button';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';

interface NumberProofProps {
  hint: string;
  submitLabel: string;
  onSend(entry: PhoneEntry): Promise<Challenge>;
  onProof(proof: Proof): Promise<unknown>;
}

/** Asks for a number, and then for the code sent to it. */
export function NumberProof({ hint, onSend, ...codeForm }: NumberProofProps): ReactNode {
  const { t } = useTranslation('auth');
  const [entry, setEntry] = useState<PhoneEntry>();
  const [challenge, setChallenge] = useState<Challenge>();

  async function send(to: PhoneEntry): Promise<void> {
    setEntry(to);
    setChallenge(await onSend(to));
  }

  if (!entry || !challenge) return <PhoneForm initial={entry} hint={hint} onSend={send} />;
  return (
    <>
      <CodeForm
        key={challenge.challengeId}
        {...codeForm}
        challenge={challenge}
        onResend={() => send(entry)}
      />
      <Button variant="quiet" label={t('other_number')} onPress={() => setChallenge(undefined)} />
    </>
  );
}
