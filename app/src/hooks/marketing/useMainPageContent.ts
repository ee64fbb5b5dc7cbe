import type { Broadcast, Member, Product, ShortClip } from '@dangol/domain';
import { useQuery } from '../useQuery';

export interface MainPageContent {
  nextBroadcast: Broadcast | undefined;
  products: Product[];
  clips: ShortClip[];
  loyalMembers: Member[];
}

/** The first few documents of each section, for the editor's preview. */
export function useMainPageContent(): MainPageContent {
  const broadcasts = useQuery({
    collection: 'broadcasts',
    filters: [['state', '==', 'scheduled']],
    orderBy: [['scheduled_at', 'asc']],
    limit: 1,
  });
  const products = useQuery({
    collection: 'products',
    filters: [['status', '==', 'on_sale']],
    orderBy: [['created_at', 'desc']],
    limit: 3,
  });
  const clips = useQuery({ collection: 'short_clips', orderBy: [['created_at', 'desc']], limit: 3 });
  const members = useQuery({
    collection: 'members',
    filters: [
      ['loyal_opt_in', '==', true],
      ['total_spent_krw', '>', 0],
    ],
    orderBy: [['total_spent_krw', 'desc']],
    limit: 5,
  });
  return {
    nextBroadcast: broadcasts.documents[0],
    products: products.documents,
    clips: clips.documents,
    loyalMembers: members.documents,
  };
}
