import { chromium } from '@playwright/test';
import { SetupError } from '../../dev/environment';
import { CHROMIUM_ADVICE, chromiumOptions } from '../../test/support/chromium';
import { createTestDatabase } from '../../test/support/database';

/** Tries what the tests will need, so that a missing piece is one message and not hundreds of failures. */
export async function preflight(): Promise<void> {
  const database = await createTestDatabase();
  await database.drop();

  const options = chromiumOptions();
  const browser = await chromium.launch(options).catch((error: Error) => {
    const [reason] = error.message.split('\n');
    throw new SetupError(`${options.executablePath} does not start (${reason}). ${CHROMIUM_ADVICE}`);
  });
  await browser.close();
}
