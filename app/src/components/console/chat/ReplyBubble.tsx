import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radius, spacing } from '../../../constants';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Icon } from '../../common';

interface ReplyBubbleProps {
  senderName: string;
  /** Null for a reply to everyone, and empty when the platform withheld the name. */
  recipientName: string | null;
  body: string;
  status: ReactNode;
  /** Why the reply failed, with the buttons that deal with it. */
  failure?: { message: string; actions: ReactNode };
}

export function ReplyBubble({
  senderName,
  recipientName,
  body,
  status,
  failure,
}: ReplyBubbleProps): ReactElement {
  const { reply, chat } = useStrings().console;
  const recipient = recipientName === null ? reply.everyone : recipientName || chat.unknownAuthor;
  return (
    <View testID="chat-reply" style={[styles.bubble, failure && styles.failedBubble]}>
      <View style={styles.row}>
        <Icon name="return-down-forward" size={13} />
        <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.fill}>
          {reply.heading(senderName, recipient)}
        </AppText>
        {status}
      </View>
      <AppText>{body}</AppText>
      {failure && (
        <View style={styles.row}>
          <AppText variant="caption" color="danger" style={styles.fill}>
            {failure.message}
          </AppText>
          {failure.actions}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: 1,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: darkTheme.surfaceRaised,
  },
  // The failure's 44-point buttons bring their own space.
  failedBubble: { paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
