import { MAX_REPLY_TEMPLATES, validateChatBody } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, MIN_TOUCH_SIZE, radius, spacing } from '../../../constants';
import { useSellerAction } from '../../../hooks/useSellerAction';
import { useStore } from '../../../hooks/useSession';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Button, IconButton, Sheet, TextField, Touchable } from '../../common';

interface TemplatesSheetProps {
  isVisible: boolean;
  onPick: (template: string) => void;
  onClose: () => void;
}

export function TemplatesSheet({ isVisible, onPick, onClose }: TemplatesSheetProps): ReactElement {
  const {
    common,
    console: { templates: strings, errors },
  } = useStrings();
  const savedTemplates = useStore().reply_templates;
  const templates = savedTemplates.length > 0 ? savedTemplates : strings.defaults;
  const saveAction = useSellerAction('saveReplyTemplates');
  const [isEditing, setIsEditing] = useState(false);
  const [newTemplate, setNewTemplate] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  async function addTemplate(): Promise<void> {
    const errorCode = validateChatBody(newTemplate);
    const limitError = templates.length >= MAX_REPLY_TEMPLATES ? strings.limit : undefined;
    const error = errorCode ? errors[errorCode] : limitError;
    setFieldError(error);
    if (error) return;
    const { isSuccess } = await saveAction.run({ templates: [...templates, newTemplate] });
    if (isSuccess) setNewTemplate('');
  }

  function removeTemplate(template: string): void {
    void saveAction.run({ templates: templates.filter((otherTemplate) => otherTemplate !== template) });
  }

  return (
    <Sheet
      theme="dark"
      isVisible={isVisible}
      onClose={onClose}
      title={strings.title}
      headerAccessory={
        <Button
          label={isEditing ? common.done : common.edit}
          variant="link"
          size="small"
          onPress={() => setIsEditing(!isEditing)}
        />
      }
      footer={
        isEditing && (
          <TextField
            label={strings.newTemplate}
            hint={strings.hint}
            error={fieldError}
            value={newTemplate}
            onChangeText={setNewTemplate}
            trailing={
              <Button
                label={strings.add}
                variant="link"
                size="small"
                isDisabled={saveAction.isDisabled}
                onPress={() => void addTemplate()}
              />
            }
          />
        )
      }
    >
      <View style={styles.list}>
        {templates.map((template) => (
          <View key={template} style={styles.row}>
            <Touchable disabled={isEditing} onPress={() => onPick(template)} style={styles.template}>
              <AppText>{template}</AppText>
            </Touchable>
            {isEditing && (
              <IconButton
                icon="trash-outline"
                label={strings.remove(template)}
                isDisabled={saveAction.isDisabled}
                onPress={() => removeTemplate(template)}
              />
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: darkTheme.surfaceRaised,
  },
  template: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
