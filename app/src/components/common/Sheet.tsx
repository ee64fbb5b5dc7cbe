import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/useKeyboard';
import { useIsReducedMotionEnabled } from '../../hooks/useIsReducedMotionEnabled';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ModalLayer } from './ModalLayer';
import { ThemeProvider, useTheme, type ThemeName } from './ThemeProvider';
import { ModalToastHost } from './Toast';
import { useSwipeToDismiss } from './useSwipeToDismiss';

const SLIDE_IN_DISTANCE = 120;

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  headerAccessory?: ReactNode;
  footer?: ReactNode;
  /** Set to false when the content is a FlatList, which then supplies its own side padding. */
  isScrollable?: boolean;
  /** Keeps a fixed height, so that the sheet does not resize while a list in it is filtered. */
  isTall?: boolean;
  theme?: ThemeName;
  /** The sheets and dialogs that open above this one and can close together with it. */
  overlay?: ReactNode;
}

/** A bottom sheet. iOS cannot present a sibling modal above it, so pass one as `overlay`. */
export function Sheet({ isVisible, theme = 'light', overlay, ...panelProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      isVisible={isVisible}
      label={panelProps.title}
      onRequestClose={panelProps.onClose}
      overlay={overlay}
    >
      <KeyboardAvoidingArea style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={panelProps.onClose} style={StyleSheet.absoluteFill} />
        <ThemeProvider name={theme}>
          <SheetPanel {...panelProps} />
        </ThemeProvider>
      </KeyboardAvoidingArea>
      {isVisible && <ModalToastHost />}
    </ModalLayer>
  );
}

function SheetPanel({
  onClose,
  title,
  children,
  headerAccessory,
  footer,
  isScrollable = true,
  isTall = false,
}: Omit<SheetProps, 'isVisible' | 'theme' | 'overlay'>): ReactElement {
  const theme = useTheme();
  const strings = useStrings();
  const bottomInset = useBottomInset();
  const isReducedMotionEnabled = useIsReducedMotionEnabled();
  const [translateY] = useState(() => new Animated.Value(isReducedMotionEnabled ? 0 : SLIDE_IN_DISTANCE));
  const swipeHandlers = useSwipeToDismiss(translateY, onClose);

  useEffect(() => {
    const animation = Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      style={[
        styles.panel,
        isTall && styles.tallPanel,
        {
          backgroundColor: theme.surface,
          paddingBottom: Math.max(bottomInset, spacing.md),
          transform: [{ translateY }],
        },
      ]}
    >
      <View {...swipeHandlers}>
        <View style={[styles.handle, { backgroundColor: theme.inputBorder }]} />
        <View style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {headerAccessory}
          <IconButton icon="close" label={strings.common.close} onPress={onClose} />
        </View>
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  tallPanel: { height: 640 },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 10, borderRadius: radius.round },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  fixedContent: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
