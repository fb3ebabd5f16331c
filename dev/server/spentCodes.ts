import { withConnection } from '../postgres';

/** Test logins sign in more often than the hourly limits on codes allow. This gives them room again. */
export async function forgetSpentCodes(databaseUrl: string): Promise<void> {
  await withConnection(new URL(databaseUrl), (client) =>
    client.query('DELETE FROM sign_in_codes WHERE used'),
  );
}
