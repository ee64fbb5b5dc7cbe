import { isOpenQuestion, type ChatMessage } from '@dangol/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, MIN_TOUCH_SIZE, radius, spacing, tones } from '../../../constants';
import { useMessageVisibility } from '../../../hooks/console/useChatFeed';
import { useMessageSelection } from '../../../hooks/console/useReplies';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Touchable } from '../../common';
import { SourceTag } from './SourceTag';

interface MessageRowProps {
  message: ChatMessage;
  isMuted: boolean;
}

/** A viewer's message. It keeps its height when hidden, muted or answered, so that no other row moves. */
export const MessageRow = memo(function MessageRow({ message, isMuted }: MessageRowProps): ReactElement {
  const { chat } = useStrings().console;
  const { isHidden } = useMessageVisibility(message);
  const { isSelected, toggleSelected } = useMessageSelection(message);
  const needsAnswer = isOpenQuestion({ ...message, hidden: isHidden });
  const isAnsweredQuestion = message.is_question && message.is_answered;
  const notes = [isHidden && chat.hidden, isMuted && chat.muted, isAnsweredQuestion && chat.answered].filter(
    Boolean,
  );

  return (
    <Touchable
      accessibilityHint={chat.selectHint}
      testID="chat-message"
      onPress={toggleSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {needsAnswer && <View style={styles.questionMarker} />}
      <View style={styles.header}>
        <AppText
          variant="caption"
          weight="semibold"
          color="secondary"
          numberOfLines={1}
          style={styles.author}
        >
          {message.author_name || chat.unknownAuthor}
        </AppText>
        <SourceTag source={message.source} />
        {message.is_returning_buyer && (
          <AppText variant="pill" style={styles.regular}>
            {chat.regular}
          </AppText>
        )}
        {notes.length > 0 && (
          <AppText variant="pill" weight="medium" color="secondary" numberOfLines={1} style={styles.notes}>
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
      <AppText color={isHidden ? 'secondary' : 'text'} style={isHidden && styles.hiddenBody}>
        {message.body}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, gap: 1, paddingHorizontal: spacing.gutter, paddingVertical: 5 },
  selectedRow: { backgroundColor: darkTheme.surface },
  questionMarker: {
    position: 'absolute',
    left: 6,
    top: spacing.sm,
    bottom: spacing.sm,
    width: 3,
    borderRadius: radius.round,
    backgroundColor: darkTheme.accent,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, overflow: 'hidden' },
  author: { flexShrink: 1 },
  notes: { flex: 1 },
  regular: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 7,
    borderRadius: spacing.sm,
    color: tones.accent.foreground,
    backgroundColor: tones.accent.background,
  },
  hiddenBody: { textDecorationLine: 'line-through' },
});
