import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from '../common';

interface SignInStatusBannerProps {
  errorMessage: string | null;
  isSlow: boolean;
  onRetry: () => void;
}

export function SignInStatusBanner({
  errorMessage,
  isSlow,
  onRetry,
}: SignInStatusBannerProps): ReactElement | null {
  const { auth, common } = useStrings();
  if (errorMessage) return <Banner tone="danger" message={errorMessage} />;
  if (!isSlow) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      message={auth.takingLong}
      action={{ label: common.retry, onPress: onRetry }}
    />
  );
}
