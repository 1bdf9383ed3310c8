import { startTestServer } from '../../../server/tests/support/testServer';

export async function startServerWithContainer() {
  const server = await startTestServer();
  const { id: containerId } = server.addContainer({ externalId: 'A', label: 'Pier' });
  return { server, containerId, supervisor: await server.signIn('supervisor') };
}
