import type { ShortClip } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { DestructiveActionDialog } from '../common';

export function DeleteClipDialog({ clip, onClose }: { clip: ShortClip; onClose: () => void }): ReactElement {
  const strings = useStrings().marketing.clips;
  return (
    <DestructiveActionDialog
      action="deleteClip"
      input={{ clipId: clip.id }}
      title={strings.deleteTitle}
      message={strings.deleteMessage(clip.title)}
      successMessage={strings.deletedToast}
      onClose={onClose}
    />
  );
}
