import {
  findSlugProblem,
  type SellerActionInput,
  type SellerActionOutput,
  type SlugProblem,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument } from '../core/documents';
import { getStoreUrl } from '../core/publicUrls';
import type { SignedInCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function findSlugClaimProblem(
  context: ServerContext,
  slug: string,
  transaction?: Transaction,
): Promise<SlugProblem | null> {
  const problem = findSlugProblem(slug);
  if (problem) return problem;
  return (await findDocument(context, 'store_slugs', slug, transaction)) ? 'taken' : null;
}

/** Advice for the form. Only `createStore` claims a slug. */
export async function checkSlug(
  context: ServerContext,
  _caller: SignedInCaller,
  { slug }: SellerActionInput<'checkSlug'>,
): Promise<SellerActionOutput<'checkSlug'>> {
  return {
    problem: await findSlugClaimProblem(context, slug),
    url: getStoreUrl(context, { slug, custom_domain: null }),
  };
}
