import type { ReactElement } from 'react';
import { QueryFallback, Screen } from '../../components/common';
import { ClipForm } from '../../components/marketing/ClipForm';
import { useDocument } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function ClipFormScreen({ route }: StackScreenProps<'ClipForm'>): ReactElement {
  const strings = useStrings().marketing.clipForm;
  const clipId = route.params?.clipId;
  const query = useDocument('short_clips', clipId, { isCached: false });

  if (!clipId || query.document) return <ClipForm key={clipId} clip={query.document} />;
  return (
    <Screen title={strings.editTitle}>
      <QueryFallback query={query} />
    </Screen>
  );
}
