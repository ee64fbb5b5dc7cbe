import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { useQuickAddForm } from '../../../hooks/console/useQuickAddForm';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { Banner, Button, DiscardDialog, ImageSlot, Sheet, TextField } from '../../common';

interface QuickAddSheetProps {
  onCreated: (productId: string) => void;
  onClose: () => void;
}

export function QuickAddSheet({ onCreated, onClose }: QuickAddSheetProps): ReactElement {
  const { products } = useStrings().console;
  const isOffline = useIsOffline();
  const { form, photo } = useQuickAddForm(onCreated);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (form.isSubmitting) return;
    if (form.isDirty || photo.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={requestClose}
      title={products.quickAdd}
      footer={
        <>
          {form.submitError && <Banner tone="danger" message={form.submitError} />}
          <Button
            label={products.addAndPin}
            icon="pin"
            variant="accent"
            isLoading={form.isSubmitting}
            isDisabled={isOffline || photo.isIncomplete}
            onPress={form.submit}
          />
        </>
      }
      overlay={
        <DiscardDialog
          isVisible={isConfirmingDiscard}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      }
    >
      <TextField label={products.name} autoFocus {...form.getTextFieldProps('name')} />
      <View style={styles.row}>
        <TextField
          label={products.price}
          prefix="₩"
          inputMode="numeric"
          style={styles.amount}
          {...form.getTextFieldProps('priceText')}
        />
        <TextField
          label={products.stock}
          inputMode="numeric"
          style={styles.amount}
          {...form.getTextFieldProps('stockText')}
        />
      </View>
      <ImageSlot
        label={products.photo}
        media={photo}
        hint={photo.uploadErrorMessage ? products.photoIncomplete : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  amount: { flex: 1 },
});
