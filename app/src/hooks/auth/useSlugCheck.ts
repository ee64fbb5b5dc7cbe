import { findSlugProblem, type SlugProblem } from '@dangol/domain';
import { useDebouncedValue } from '../useDebouncedValue';
import { useSellerQuery } from '../useSellerQuery';

const CHECK_DELAY_MS = 350;

export interface SlugCheck {
  isChecking: boolean;
  problem: SlugProblem | null;
  /** The store's address, once the server has confirmed that the slug is free. */
  availableUrl: string | null;
}

/** Checks `slug` once typing pauses. A failed check reports nothing, because `createStore` checks again. */
export function useSlugCheck(slug: string): SlugCheck {
  const settledSlug = useDebouncedValue(slug, CHECK_DELAY_MS);
  const localProblem = findSlugProblem(settledSlug);
  const { output, isLoading } = useSellerQuery('checkSlug', localProblem ? null : { slug: settledSlug });
  if (slug === '' || slug !== settledSlug)
    return { isChecking: slug !== '', problem: null, availableUrl: null };
  return {
    isChecking: isLoading,
    problem: localProblem ?? output?.problem ?? null,
    availableUrl: output?.problem === null ? output.url : null,
  };
}
