import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { deleteExpiredDocuments } from './deleteExpiredDocuments';
import { getCollection, listDocuments } from './documents';

it('deletes only the documents whose expiry has passed', async () => {
  const { context, clock } = await createTestServer();
  const messages = getCollection(context, 'chat_messages');
  const expiries = { expired: clock.getNowMs(), unexpired: clock.getNowMs() + 1, permanent: null };
  await Promise.all(
    Object.entries(expiries).map(([id, expiresAt]) => messages.doc(id).set({ id, expires_at: expiresAt })),
  );

  await deleteExpiredDocuments(context);

  expect((await listDocuments(messages)).map(({ id }) => id)).toEqual(['permanent', 'unexpired']);
});
