import {
  MAX_PRODUCT_OPTIONS,
  type OptionFormValues,
  type ProductField,
  type ProductFormErrors,
} from '@dangol/domain';
import { Fragment, type ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { Banner, Button, Divider, FormSection, IconButton, TextField } from '../common';

interface OptionsSectionProps {
  options: OptionFormValues[];
  errors: ProductFormErrors;
  onChange: (options: OptionFormValues[]) => void;
}

export function OptionsSection({ options, errors, onChange }: OptionsSectionProps): ReactElement {
  const { form: strings, fieldErrors } = useStrings().products;

  function getError(field: ProductField): string | undefined {
    const errorCode = errors[field];
    return errorCode && fieldErrors[errorCode];
  }

  function updateOption(optionIndex: number, changes: Partial<OptionFormValues>): void {
    onChange(options.map((option, index) => (index === optionIndex ? { ...option, ...changes } : option)));
  }

  function removeOption(optionIndex: number): void {
    onChange(options.filter((_option, index) => index !== optionIndex));
  }

  return (
    <FormSection title={strings.options} description={strings.optionsDescription}>
      {options.map((option, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <TextField
            label={strings.optionName(index + 1)}
            placeholder={strings.optionNamePlaceholders[index]}
            value={option.name}
            error={getError(`optionName:${index}`)}
            onChangeText={(name) => updateOption(index, { name })}
            trailing={
              <IconButton
                icon="trash-outline"
                label={strings.removeOption(index + 1)}
                onPress={() => removeOption(index)}
              />
            }
          />
          <TextField
            label={strings.optionValues(index + 1)}
            placeholder={strings.optionValuesPlaceholders[index]}
            hint={strings.optionValuesHint}
            autoCorrect={false}
            value={option.valuesText}
            error={getError(`optionValues:${index}`)}
            onChangeText={(valuesText) => updateOption(index, { valuesText })}
          />
        </Fragment>
      ))}
      {errors.options && <Banner tone="danger" message={fieldErrors[errors.options]} />}
      {options.length < MAX_PRODUCT_OPTIONS && (
        <Button
          label={strings.addOption}
          icon="add"
          variant="tint"
          size="small"
          onPress={() => onChange([...options, { name: '', valuesText: '' }])}
        />
      )}
    </FormSection>
  );
}
