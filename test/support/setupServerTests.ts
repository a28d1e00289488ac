// A global setup runs outside Jest's module mapping, hence the relative path.
import { createTemporaryStorage } from '../../scripts/server/temporaryStorage';

/** Stops the run with one message if `DATABASE_URL` is unset or unusable. */
export default async function checkDatabaseAccess(): Promise<void> {
  const storage = await createTemporaryStorage();
  await storage.dispose();
}
