import {
  EDITABLE_PRODUCT_STATUSES,
  formatInteger,
  getFormVariantValues,
  parseWonAmount,
} from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useProductForm, type ProductFormSource } from '../../hooks/products/useProductForm';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, FormScreen, FormSection, ImageSlot, Select, showToast, TextField } from '../common';
import { OptionsSection } from './OptionsSection';
import { VariantsSection } from './VariantsSection';

export function ProductForm({ source }: { source: ProductFormSource }): ReactElement {
  const navigation = useNavigation();
  const { form: strings, statuses } = useStrings().products;
  const isOffline = useIsOffline();
  const [savedCount, setSavedCount] = useState(0);
  const { form, media, optionErrors, save } = useProductForm(source, (name, nextStep) => {
    showToast(strings.savedToast(name));
    if (nextStep === 'close') navigation.goBack();
    else setSavedCount((count) => count + 1);
  });
  const { values } = form;
  const isEditing = source.mode === 'edit';
  const combinations = getFormVariantValues(values.options);

  function formatPrice(): void {
    const priceKrw = parseWonAmount(values.priceText);
    if (priceKrw !== null) form.setValue('priceText', formatInteger(priceKrw));
  }

  const uploadNotice = (
    <AppText variant="caption" color="secondary" align="center">
      {media.isUploading ? strings.waitingForUpload : strings.uploadFailed}
    </AppText>
  );
  const addAnotherButton = !isEditing && (
    <Button
      label={strings.saveAndAddAnother}
      variant="link"
      size="small"
      isDisabled={isOffline || form.isSubmitting}
      onPress={() => save('addAnother')}
    />
  );

  return (
    <FormScreen
      // Remounting scrolls the next product's form to the top and focuses its name.
      key={savedCount}
      title={isEditing ? strings.editTitle : strings.newTitle}
      form={{ ...form, submit: () => save('close') }}
      submitLabel={strings.save}
      isSubmitDisabled={media.isIncomplete}
      hasOtherEdits={media.isDirty}
      footerAccessory={media.isIncomplete ? uploadNotice : addAnotherButton}
    >
      <FormSection>
        <TextField
          label={strings.name}
          placeholder={strings.namePlaceholder}
          autoFocus={savedCount > 0}
          {...form.getTextFieldProps('name')}
        />
        <View style={styles.amounts}>
          <TextField
            label={strings.price}
            prefix="₩"
            keyboardType="number-pad"
            onBlur={formatPrice}
            style={styles.amount}
            {...form.getTextFieldProps('priceText')}
          />
          {combinations.length === 0 && (
            <TextField
              label={strings.stock}
              keyboardType="number-pad"
              style={styles.amount}
              {...form.getTextFieldProps('stockText')}
            />
          )}
        </View>
        {isEditing && combinations.length === 0 && (
          <AppText variant="caption" color="secondary">
            {strings.stockEditHint}
          </AppText>
        )}
      </FormSection>
      <FormSection>
        <ImageSlot
          label={strings.photos(media.items.length, media.maxCount)}
          hint={strings.photosHint}
          media={media}
        />
      </FormSection>
      <OptionsSection
        options={values.options}
        errors={optionErrors}
        onChange={(options) => form.setValue('options', options)}
      />
      {combinations.length > 0 && (
        <VariantsSection
          combinations={combinations}
          valuesByKey={values.variants}
          productPriceText={values.priceText}
          errors={optionErrors}
          onChange={(variants) => form.setValue('variants', variants)}
        />
      )}
      <FormSection title={strings.details}>
        <TextField
          label={strings.description}
          placeholder={strings.descriptionPlaceholder}
          multiline
          {...form.getTextFieldProps('description')}
        />
        <Select
          label={strings.status}
          hint={strings.statusHints[values.status]}
          options={EDITABLE_PRODUCT_STATUSES.map((value) => ({ value, label: statuses[value] }))}
          value={values.status}
          onChange={(status) => form.setValue('status', status)}
        />
      </FormSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', gap: spacing.md },
  amount: { flex: 1 },
});
