import { useEffect, useState, type ReactElement } from 'react';
import { label } from '../../domain/words';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { useAuth } from '../../src/hooks/useAuth';
import type { TestLogin } from '../demo/logins';
import { ToolRow } from './ToolRow';

export interface LoginSource {
  list(): Promise<TestLogin[]>;
  /** A real sign-in code, without the trip to the inbox. */
  fetchCode(email: string): Promise<string>;
}

export function TestLogins({ source }: { source: LoginSource }): ReactElement {
  const { verify } = useAuth();
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    source.list().then(setLogins, (error: Error) => setFailure(error.message));
  }, [source]);

  async function signIn(email: string): Promise<void> {
    const result = await verify({ email, code: await source.fetchCode(email) });
    if (!result.ok) setFailure(result.message);
  }

  return (
    <ToolRow title="Test logins">
      {failure && (
        <AppText role="alert" tone="brick">
          {failure}
        </AppText>
      )}
      {logins.map(({ email, role }, i) => (
        <Button
          key={email}
          kind="outline"
          label={logins[i - 1]?.role === role ? `${label(role)} 2` : label(role)}
          onPress={() => signIn(email).catch((error: Error) => setFailure(error.message))}
        />
      ))}
    </ToolRow>
  );
}
