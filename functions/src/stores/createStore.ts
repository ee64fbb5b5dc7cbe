import {
  createDefaultMainPageSections,
  createStoreChannel,
  createStoreDocument,
  getStaffMemberId,
  type NewStoreInput,
  type SellerActionOutput,
  type Store,
} from '@dangol/domain';
import { findDocument, setDocument, type DocumentWriter } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { AuthenticatedUser, SignedInCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertNoMembership } from '../staff/memberships';
import { findSlugClaimProblem } from './checkSlug';

/** Writes the store with its slug claim, its owner's membership, its own channel and its main page. */
export function writeNewStore(
  context: ServerContext,
  writer: DocumentWriter,
  store: Store,
  owner: AuthenticatedUser,
): void {
  setDocument(context, writer, 'stores', store);
  setDocument(context, writer, 'store_slugs', { id: store.slug, store_id: store.id });
  setDocument(context, writer, 'staff_members', {
    id: getStaffMemberId(store.id, owner.userId),
    store_id: store.id,
    user_id: owner.userId,
    role: 'owner',
    display_name: owner.displayName ?? store.name,
    invited_email: owner.verifiedEmail,
    accepted: true,
    created_at: store.created_at,
  });
  setDocument(context, writer, 'channels', createStoreChannel(store.id, store.created_at));
  for (const section of createDefaultMainPageSections(store.id)) {
    setDocument(context, writer, 'main_page_sections', section);
  }
}

/** Claims the slug and starts the trial in one transaction. */
export async function createStore(
  context: ServerContext,
  caller: SignedInCaller,
  input: NewStoreInput,
): Promise<SellerActionOutput<'createStore'>> {
  const storeId = caller.idempotencyKey;
  const statementEmail = input.statementEmail ?? caller.verifiedEmail;
  if (statementEmail === null) {
    throw new RequestError(
      'invalid_request',
      'statementEmail is required for an account without a verified address',
    );
  }
  await context.firestore.runTransaction(async (transaction) => {
    if (await findDocument(context, 'stores', storeId, transaction)) return;
    await assertNoMembership(context, caller.userId, transaction);
    const slugProblem = await findSlugClaimProblem(context, input.slug, transaction);
    if (slugProblem)
      throw new RequestError(slugProblem, `Slug refused: slug=${input.slug}, reason=${slugProblem}`);

    const fields = {
      id: storeId,
      owner_id: caller.userId,
      name: input.name,
      slug: input.slug,
      logo_url: null,
      brand_color: input.brandColor,
      sender_nickname: input.senderNickname,
      language: input.language,
      statement_email: statementEmail,
    };
    const store = createStoreDocument(fields, context.clock.getNowMs());
    writeNewStore(context, transaction, store, { ...caller, displayName: input.ownerName });
  });
  return { storeId };
}
