import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing, tones } from '../../constants';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { AppText, ChannelIcon } from '../common';

/** A drawing of the exchange as a viewer sees it, with the store's own nickname and name. */
export function PurchaseLinkPreview(): ReactElement {
  const strings = useStrings().channels.messenger;
  const store = useStore();
  return (
    <View style={styles.conversation}>
      <AppText variant="caption" color="body" align="right">
        {strings.viewerTexts}
      </AppText>
      <View style={styles.viewerBubble}>
        <AppText variant="label" color="onPrimary">
          {store.sender_nickname}
        </AppText>
      </View>
      <AppText variant="caption" color="body" style={styles.replyCaption}>
        {strings.storeReplies}
      </AppText>
      <View style={styles.reply}>
        <ChannelIcon kind="messenger" size={32} isTile />
        <View style={styles.replyBubble}>
          <AppText variant="bodySmall">{strings.previewMessage(store.name)}</AppText>
          <View style={styles.replyLink}>
            <AppText variant="label" weight="semibold" align="center">
              {strings.previewButton}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
  viewerBubble: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  replyCaption: { marginTop: spacing.xs },
  reply: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xxxl },
  replyBubble: {
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: lightTheme.surface,
  },
  replyLink: { padding: 6, borderRadius: radius.input, backgroundColor: tones.warning.background },
});
