import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ModalLayer } from './ModalLayer';
import { ThemeProvider } from './ThemeProvider';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  icon,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const strings = useStrings();
  if (!isVisible) return null;
  return (
    <ModalLayer isVisible label={title} onRequestClose={() => !isLoading && onCancel()}>
      <ThemeProvider name="light">
        <KeyboardAvoidingArea style={styles.backdrop}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
            <View style={styles.dialog}>
              <View style={styles.texts}>
                <IconTile
                  icon={icon ?? (isDestructive ? 'alert-circle-outline' : 'help-circle-outline')}
                  tone={isDestructive ? 'danger' : 'primary'}
                  size={60}
                  isRound
                />
                <AppText variant="heading" role="heading" align="center" style={styles.title}>
                  {title}
                </AppText>
                <AppText color="body" align="center">
                  {message}
                </AppText>
              </View>
              {children}
              {error ? <Banner tone="danger" message={error} /> : null}
              <View style={styles.buttons}>
                <Button
                  label={cancelLabel ?? strings.common.cancel}
                  variant="tint"
                  isDisabled={isLoading}
                  onPress={onCancel}
                  style={styles.button}
                />
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'primary'}
                  isLoading={isLoading}
                  isDisabled={isConfirmDisabled}
                  onPress={onConfirm}
                  style={styles.button}
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingArea>
      </ThemeProvider>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 320,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: lightTheme.surface,
  },
  texts: { alignItems: 'center', gap: 6, paddingTop: spacing.xs },
  title: { marginTop: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
