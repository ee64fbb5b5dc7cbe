import { createContext, useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { registerOpenModal } from '../../lib/openModals';

interface ModalLayerProps {
  isVisible: boolean;
  /** The accessible name. */
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
  /** The sheets and dialogs that open above `children`. */
  overlay?: ReactNode;
}

const IsInlineLayerContext = createContext(false);

/**
 * The full-screen layer of a sheet or dialog. On iOS, a layer in another's `overlay` shares that layer's
 * native modal: when two stacked modals close together, UIKit dismisses only the upper one, and the
 * lower one stays and blocks every touch.
 */
export function ModalLayer({
  isVisible,
  label,
  onRequestClose,
  children,
  overlay,
}: ModalLayerProps): ReactElement | null {
  const isInline = useContext(IsInlineLayerContext);

  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    // KeyboardAvoidingView reacts only to keyboard events, so a keyboard that is already open would cover the layer.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    return registerOpenModal();
  }, [isVisible]);

  const content = (
    <>
      <IsInlineLayerContext value={false}>{children}</IsInlineLayerContext>
      <IsInlineLayerContext value={Platform.OS === 'ios'}>{overlay}</IsInlineLayerContext>
    </>
  );

  if (isInline) {
    return isVisible ? (
      <View accessibilityViewIsModal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {content}
      </View>
    ) : null;
  }
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
      aria-label={label}
    >
      {content}
    </Modal>
  );
}
