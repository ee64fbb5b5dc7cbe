import type { ComponentProps, ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { TextField } from '../common';

export function EmailField(props: ComponentProps<typeof TextField>): ReactElement {
  const { settings } = useStrings();
  return (
    <TextField
      placeholder={settings.emailPlaceholder}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
