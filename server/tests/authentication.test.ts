import { test } from 'vitest';
import { startTestServer } from './support/testServer';

test.each([
  ['bearer <token>', 200],
  ['Basic Bearer <token>', 401],
  ['Bearer <token> extra', 401],
])('the Authorization header "%s" gets %i', async (template, expectedStatus) => {
  const server = await startTestServer();
  const { token } = await server.signIn('collector');

  await server.anonymous
    .get('/me')
    .set('Authorization', template.replace('<token>', token))
    .expect(expectedStatus);
});

test('an API key does not open a path that has "ingest" as a later segment', async () => {
  const server = await startTestServer();

  await server.createKeyClient().get('/containers/ingest/readings').expect(403);
});
