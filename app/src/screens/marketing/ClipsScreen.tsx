import type { ShortClip } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { ClipRow } from '../../components/marketing/ClipRow';
import { DeleteClipDialog } from '../../components/marketing/DeleteClipDialog';
import { useIsOffline } from '../../hooks/useConnection';
import { usePagedQuery } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

/** Each row also listens to its linked products. */
const CLIP_PAGE_SIZE = 12;

export function ClipsScreen({ navigation }: StackScreenProps<'Clips'>): ReactElement {
  const strings = useStrings().marketing.clips;
  const isOffline = useIsOffline();
  const [clipToDelete, setClipToDelete] = useState<ShortClip | null>(null);
  const query = usePagedQuery(
    { collection: 'short_clips', orderBy: [['created_at', 'desc']] },
    { pageSize: CLIP_PAGE_SIZE },
  );
  const addAction = {
    label: strings.add,
    isDisabled: isOffline,
    onPress: () => navigation.navigate('ClipForm'),
  };

  return (
    <Screen
      title={strings.title}
      subtitle={strings.summary}
      actions={[{ icon: 'add', ...addAction }]}
      isScrollable={false}
      cachedAtMs={query.cachedAtMs}
    >
      <PagedList
        query={query}
        renderItem={(clip) => <ClipRow clip={clip} onDelete={setClipToDelete} />}
        empty={
          <EmptyState
            icon="play-circle-outline"
            sideIcons={['film', 'pricetag']}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={addAction}
          />
        }
      />
      {clipToDelete && <DeleteClipDialog clip={clipToDelete} onClose={() => setClipToDelete(null)} />}
    </Screen>
  );
}
