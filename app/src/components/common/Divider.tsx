import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './ThemeProvider';

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().border }]} />;
}

const styles = StyleSheet.create({ divider: { height: StyleSheet.hairlineWidth } });
