import { BRAND_COLOR_PRESETS } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { Button, Field, Icon, TextField, Touchable } from '../common';

const PRESET_NAMES = Object.keys(BRAND_COLOR_PRESETS) as (keyof typeof BRAND_COLOR_PRESETS)[];

interface BrandColorFieldProps {
  value: string;
  onChangeText: (color: string) => void;
  error: string | undefined;
}

export function BrandColorField({ value, onChangeText, error }: BrandColorFieldProps): ReactElement {
  const strings = useStrings().storeSetup;
  const [isCodeShown, setIsCodeShown] = useState(
    !PRESET_NAMES.some((name) => BRAND_COLOR_PRESETS[name] === value),
  );
  return (
    <Field label={strings.brandColor}>
      <View style={styles.swatches} role="radiogroup" aria-label={strings.brandColor}>
        {PRESET_NAMES.map((name) => {
          const color = BRAND_COLOR_PRESETS[name];
          const isSelected = color === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={strings.colorNames[name]}
              onPress={() => onChangeText(color)}
              style={[styles.ring, isSelected && { borderColor: color }]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="checkmark" size={18} color={colors.white} />}
              </View>
            </Touchable>
          );
        })}
      </View>
      {isCodeShown ? (
        <TextField
          label={strings.colorCode}
          prefix="#"
          value={value.slice(1)}
          onChangeText={(text) => onChangeText(`#${text.replace(/[#\s]/g, '').toUpperCase()}`)}
          error={error}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          style={styles.code}
        />
      ) : (
        <Button
          label={strings.useOwnColor}
          icon="color-palette-outline"
          variant="link"
          size="small"
          onPress={() => setIsCodeShown(true)}
          style={styles.link}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  code: { marginTop: spacing.sm },
  link: { alignSelf: 'flex-start', marginBottom: -10 },
});
