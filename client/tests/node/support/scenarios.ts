import { startTestServer } from '../../../../server/tests/support/testServer';
import { startPhone, type PhoneOptions } from './phone';
import { addDueContainer } from './serverActions';

/** Starts a server with one due container, labelled A, and a signed-in phone. */
export async function startWithDueContainer(options?: PhoneOptions) {
  const server = await startTestServer();
  const container = addDueContainer(server, 'A');
  return { server, container, phone: await startPhone(server, options) };
}
