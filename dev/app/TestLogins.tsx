import { useEffect, useState, type ReactElement } from 'react';
import { label } from '../../domain/words';
import { Callout } from '../../src/components/Callout';
import { Initials } from '../../src/components/Initials';
import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Stack } from '../../src/components/Stack';
import { useAuth } from '../../src/hooks/useAuth';
import type { TestLogin } from '../demo/logins';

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
    <Stack>
      {failure && <Callout tone="brick" title="Test login failed" message={failure} />}
      {logins.length > 0 && (
        <RowGroup title="Test logins">
          {logins.map(({ email, displayName, role }) => (
            <ListRow
              key={email}
              leading={<Initials name={displayName} />}
              title={label(role)}
              description={displayName}
              onPress={() => signIn(email).catch((error: Error) => setFailure(error.message))}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}
