import { LANGUAGES } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useLanguageOverride, useStrings } from '../../hooks/useStrings';
import { AppText, Icon, Sheet, Touchable, useTheme } from '../common';

export function LanguageSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { settings } = useStrings();
  const theme = useTheme();
  const [override, setOverride] = useLanguageOverride();
  return (
    <Sheet isVisible={isVisible} title={settings.appLanguage} onClose={onClose}>
      <View role="radiogroup" aria-label={settings.appLanguage}>
        {[null, ...LANGUAGES].map((language) => {
          const isSelected = language === override;
          return (
            <Touchable
              key={language ?? 'device'}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                setOverride(language);
                onClose();
              }}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={isSelected ? theme.primary : theme.secondary}
              />
              <AppText variant="title" weight={isSelected ? 'semibold' : 'regular'}>
                {language ? settings.languageNames[language] : settings.deviceLanguage}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
});
