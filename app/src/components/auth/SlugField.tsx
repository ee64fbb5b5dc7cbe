import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { SlugCheck } from '../../hooks/auth/useSlugCheck';
import { useStrings } from '../../hooks/useStrings';
import { Pill, TextField, useTheme } from '../common';

interface SlugFieldProps {
  value: string;
  onChangeText: (slug: string) => void;
  error: string | undefined;
  check: SlugCheck;
}

export function SlugField({ value, onChangeText, error, check }: SlugFieldProps): ReactElement {
  const strings = useStrings().storeSetup;
  const theme = useTheme();
  const shownError = error ?? (check.problem && strings.errors[check.problem]);
  return (
    <TextField
      label={strings.slug}
      placeholder={strings.slugPlaceholder}
      hint={strings.slugHint}
      error={shownError}
      value={value}
      onChangeText={(text) => onChangeText(text.toLowerCase().replace(/\s/g, '-'))}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="ascii-capable"
      trailing={
        <>
          {check.isChecking && (
            <ActivityIndicator size="small" color={theme.secondary} aria-label={strings.checkingSlug} />
          )}
          {check.availableUrl !== null && !shownError && (
            <Pill label={strings.slugAvailable} tone="success" icon="checkmark" />
          )}
        </>
      }
    />
  );
}
