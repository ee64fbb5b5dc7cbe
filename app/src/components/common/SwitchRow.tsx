import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { colors, type Tone } from '../../constants';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './ThemeProvider';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const theme = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: theme.inputBorder, true: colors.heroGradientEnd }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
