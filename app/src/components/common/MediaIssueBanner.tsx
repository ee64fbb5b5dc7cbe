import type { ReactElement } from 'react';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import type { MediaPickerIssue } from '../../hooks/useMediaPicker';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from './Banner';

/** Explains a refused file, or a denied permission with a link to the system settings. */
export function MediaIssueBanner({ issue }: { issue: MediaPickerIssue | null }): ReactElement | null {
  const { openSystemSettings } = useDeviceActions();
  const { media } = useStrings().common;
  if (!issue) return null;
  if (!issue.isPermissionDenied) return <Banner tone="danger" message={issue.message} />;
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={issue.message}
      action={{ label: media.openSettings, onPress: openSystemSettings }}
    />
  );
}
