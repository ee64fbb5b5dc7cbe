import type { Broadcast, ChatFilter } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelectedMessage } from '../../../hooks/console/useReplies';
import { ChatFilterChips } from './ChatFilterChips';
import { ChatList } from './ChatList';
import { NewestOrderBar } from './NewestOrderBar';
import { ReplyComposer } from './ReplyComposer';
import { SelectedMessageBar } from './SelectedMessageBar';

interface ChatPanelProps {
  broadcast: Broadcast;
  filter: ChatFilter;
  notices: ReactElement;
  isKeyboardVisible: boolean;
  onChangeFilter: (filter: ChatFilter) => void;
  onOpenProducts: () => void;
  onRetry: () => void;
}

export function ChatPanel({
  broadcast,
  filter,
  notices,
  isKeyboardVisible,
  onChangeFilter,
  onOpenProducts,
  onRetry,
}: ChatPanelProps): ReactElement {
  const selectedMessage = useSelectedMessage();
  return (
    <>
      {/* Above the list, whose rows are anchored to its bottom and so stay still when a notice appears. */}
      <View style={isKeyboardVisible && styles.hidden}>
        <ChatFilterChips broadcast={broadcast} filter={filter} onChange={onChangeFilter} />
        {notices}
      </View>
      <ChatList key={filter} broadcast={broadcast} filter={filter} onRetry={onRetry} />
      {selectedMessage && <SelectedMessageBar message={selectedMessage} />}
      {!selectedMessage && !isKeyboardVisible && <NewestOrderBar />}
      <ReplyComposer broadcast={broadcast} onOpenProducts={onOpenProducts} />
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
