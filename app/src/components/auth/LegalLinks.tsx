import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Touchable } from '../common';

export function LegalLinks(): ReactElement {
  const { legalUrls } = useServices();
  const { openUrl } = useDeviceActions();
  const { legalPages } = useStrings().auth;
  return (
    <View style={styles.row}>
      {(['terms', 'privacy'] as const).map((pageName) => (
        <Touchable
          key={pageName}
          role="link"
          onPress={() => openUrl(legalUrls[pageName])}
          style={styles.link}
        >
          <AppText variant="caption" color="secondary" style={styles.label}>
            {legalPages[pageName]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
