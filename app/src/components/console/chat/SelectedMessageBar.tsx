import type { ChatMessage } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMuteAction, useRecentlyMutedMemberIds } from '../../../hooks/console/useMutedViewers';
import { useMessageVisibility } from '../../../hooks/console/useChatFeed';
import { useMessageSelection } from '../../../hooks/console/useReplies';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Button, IconButton } from '../../common';
import { ActionBar } from './ActionBar';

function HideButton({ message }: { message: ChatMessage }): ReactElement {
  const { chat } = useStrings().console;
  const isOffline = useIsOffline();
  const { isHidden, toggleHidden } = useMessageVisibility(message);

  return (
    <Button
      label={isHidden ? chat.unhide : chat.hide}
      variant="link"
      size="small"
      isDisabled={isOffline}
      onPress={toggleHidden}
    />
  );
}

function MuteButton({ memberId, memberName }: { memberId: string; memberName: string }): ReactElement {
  const { chat } = useStrings().console;
  const isMuted = useRecentlyMutedMemberIds().has(memberId);
  const { setMuted, isDisabled } = useMuteAction(memberId, memberName);
  return (
    <Button
      label={isMuted ? chat.unmute : chat.mute}
      variant="link"
      size="small"
      isDisabled={isDisabled}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

/** Quotes the message that the reply box addresses, and offers its moderation. */
export function SelectedMessageBar({ message }: { message: ChatMessage }): ReactElement {
  const { toggleSelected } = useMessageSelection(message);
  const { chat } = useStrings().console;
  return (
    <ActionBar>
      <View style={styles.quote}>
        <AppText variant="pill" color="accent" numberOfLines={1}>
          {message.author_name || chat.unknownAuthor}
        </AppText>
        <AppText variant="caption" color="body" numberOfLines={1}>
          {message.body}
        </AppText>
      </View>
      <HideButton message={message} />
      {message.member_id !== null && (
        <MuteButton memberId={message.member_id} memberName={message.author_name} />
      )}
      <IconButton icon="close" label={chat.deselect} onPress={toggleSelected} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ quote: { flex: 1 } });
