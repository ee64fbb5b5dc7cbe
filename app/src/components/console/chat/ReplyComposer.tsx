import { countCharacters, type Broadcast } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, MIN_TOUCH_SIZE, spacing } from '../../../constants';
import { useReplyDraft, useSelectedMessage } from '../../../hooks/console/useReplies';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, AppTextInput, IconButton } from '../../common';
import { TemplatesSheet } from './TemplatesSheet';

interface ReplyComposerProps {
  broadcast: Broadcast;
  onOpenProducts: () => void;
}

export function ReplyComposer({ broadcast, onOpenProducts }: ReplyComposerProps): ReactElement {
  const { reply, chat, templates, products } = useStrings().console;
  const { draft, isTooLong, setDraft, send } = useReplyDraft(broadcast.id);
  const selectedMessage = useSelectedMessage();
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);
  const isLive = broadcast.state === 'live';
  const label = selectedMessage
    ? reply.toAuthor(selectedMessage.author_name || chat.unknownAuthor)
    : reply.toAll;

  function insertTemplate(template: string): void {
    setDraft(draft.trim() === '' ? template : `${draft.trimEnd()} ${template}`);
    setIsPickingTemplate(false);
  }

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <AppText variant="caption" color="danger" role="alert" align="right">
          {reply.tooLong(countCharacters(draft.trim()))}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon="bag-handle-outline"
          variant="tint"
          label={products.title}
          onPress={onOpenProducts}
        />
        <View style={styles.inputFrame}>
          {/* No maxLength: it cuts a Hangul syllable that is still being composed. */}
          <AppTextInput
            aria-label={label}
            placeholder={label}
            value={draft}
            editable={isLive}
            onChangeText={setDraft}
            onSubmitEditing={send}
            submitBehavior="submit"
            returnKeyType="send"
          />
          <IconButton
            icon="flash-outline"
            label={templates.title}
            onPress={() => setIsPickingTemplate(true)}
          />
        </View>
        <IconButton icon="arrow-up" variant="accent" label={reply.send} isDisabled={!isLive} onPress={send} />
      </View>
      <TemplatesSheet
        isVisible={isPickingTemplate}
        onPick={insertTemplate}
        onClose={() => setIsPickingTemplate(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputFrame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: darkTheme.surfaceRaised,
  },
});
