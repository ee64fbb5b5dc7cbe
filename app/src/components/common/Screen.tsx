import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/useKeyboard';
import { useIsTabScreen } from '../../navigation/useIsTabScreen';
import { ConnectionBar } from './ConnectionBar';
import { FormScrollView } from './FormScrollView';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

export interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Stays below the header, for Tabs or a search field. */
  toolbar?: ReactNode;
  /** Set to false when the content is a list. Scrollable content gets the gutter and the list gap. */
  isScrollable?: boolean;
  /** The time of the data on screen, for the Offline bar. */
  cachedAtMs?: number | null;
  /** A form's rejected submits. Each one scrolls to the first invalid field. */
  rejectionCount?: number;
}

const BottomPaddingContext = createContext<number>(spacing.lg);

/** The bottom padding that keeps the end of a screen's scrolling content clear of the home indicator. */
export function useScreenBottomPadding(): number {
  return useContext(BottomPaddingContext);
}

export function Screen({
  children,
  footer,
  toolbar,
  isScrollable = true,
  cachedAtMs,
  rejectionCount,
  ...headerProps
}: ScreenProps): ReactElement {
  const deviceBottomInset = useBottomInset();
  const bottomInset = useIsTabScreen() ? 0 : deviceBottomInset;
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  return (
    <KeyboardAvoidingArea style={styles.screen}>
      <Header {...headerProps} />
      <ConnectionBar cachedAtMs={cachedAtMs} />
      {toolbar}
      <BottomPaddingContext value={paddingBottom}>
        {isScrollable ? (
          <FormScrollView
            rejectionCount={rejectionCount}
            contentStyle={[styles.scrollContent, { paddingBottom }]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
      </BottomPaddingContext>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: lightTheme.background },
  scrollContent: { flexGrow: 1, gap: spacing.listGap, paddingHorizontal: spacing.gutter, paddingTop: 14 },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: lightTheme.border,
    backgroundColor: lightTheme.surface,
  },
});
