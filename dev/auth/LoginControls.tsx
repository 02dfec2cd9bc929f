import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { Facts } from '@/src/components/ui/Facts';
import { Section, Wrap } from '@/src/components/ui/Section';
import { useAction } from '@/src/hooks/useAction';
import { useServices } from '@/src/hooks/useServices';
import { createApiClient } from '@/src/services/api/apiClient';
import { testLogins } from './logins';

async function lastCode(apiOrigin: string, phone?: string): Promise<string> {
  const { code } = await createApiClient(apiOrigin).send<{ code: string | null }>({
    url: '/dev/last-code',
    params: { phone },
  });
  return code ?? 'None yet';
}

/** Each test login goes through the real sign-in, reading its code back from the SMS log. */
export function LoginControls({ onSignedIn }: { onSignedIn(): void }): ReactNode {
  const { session, apiOrigin } = useServices();
  const [code, setCode] = useState('');
  useEffect(() => {
    lastCode(apiOrigin).then(setCode, () => setCode('The API is unreachable'));
  }, [apiOrigin]);

  const signIn = useAction(async (phone: string) => {
    const { challengeId } = await session.requestCode({ countryCode: '+86', phone });
    await session.signOut();
    await session.signIn({ challengeId, code: await lastCode(apiOrigin, phone) });
    onSignedIn();
  });

  return (
    <Section title="Test logins">
      <Wrap>
        {Object.values(testLogins).map(({ label, phone }) => (
          <Button
            key={phone}
            variant="secondary"
            label={label}
            disabled={signIn.busy}
            onPress={() => signIn.run(phone)}
            className="grow"
          />
        ))}
      </Wrap>
      <Facts facts={[['Last SMS code', code]]} />
    </Section>
  );
}
