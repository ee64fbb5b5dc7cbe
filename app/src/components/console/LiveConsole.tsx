import type { Broadcast, ChatFilter } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useConsoleFeeds } from '../../hooks/console/useConsoleFeeds';
import { usePaidOrderIds } from '../../hooks/console/useOrderFeed';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { useStrings } from '../../hooks/useStrings';
import { ConnectionBar, Tabs } from '../common';
import { ChatPanel } from './chat/ChatPanel';
import { ConsoleHeader } from './ConsoleHeader';
import { EndBroadcastButton } from './EndBroadcastButton';
import { OrdersPanel } from './orders/OrdersPanel';
import { ConsoleProducts } from './products/ConsoleProducts';
import { BroadcastHealthProvider } from './status/BroadcastHealthProvider';
import { ConsoleNotices } from './status/ConsoleNotices';
import { ConsoleSummary, type SummarySize } from './status/ConsoleSummary';
import { StatusSheet } from './status/StatusSheet';
import { StreamStateLabel } from './status/StreamStateLabel';

/** In points at the default text size. Below it, the full summary leaves room for fewer than five messages. */
const MIN_HEIGHT_FOR_FULL_SUMMARY = 760;

type ConsoleTab = 'chat' | 'orders';

function ConsoleTabs({
  tab,
  onChange,
}: {
  tab: ConsoleTab;
  onChange: (tab: ConsoleTab) => void;
}): ReactElement {
  const { tabs } = useStrings().console;
  const paidCount = usePaidOrderIds().length;
  return (
    <Tabs<ConsoleTab>
      value={tab}
      onChange={onChange}
      options={[
        { value: 'chat', label: tabs.chat },
        { value: 'orders', label: tabs.orders, badgeCount: paidCount },
      ]}
    />
  );
}

/** Holds only layout state. Messages, orders and heartbeats re-render the components that select them. */
export function LiveConsole({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const [tab, setTab] = useState<ConsoleTab>('chat');
  const [chatFilter, setChatFilter] = useState<ChatFilter>('all');
  const [openSheet, setOpenSheet] = useState<'products' | 'status' | null>(null);
  const [dismissedNoticeIds, setDismissedNoticeIds] = useState<string[]>([]);
  const retryFeeds = useConsoleFeeds(broadcast.id, chatFilter);
  const { height, fontScale } = useWindowDimensions();
  const isTypingReply = useIsKeyboardVisible() && openSheet === null;
  const restingSize: SummarySize = height / fontScale >= MIN_HEIGHT_FOR_FULL_SUMMARY ? 'full' : 'compact';
  const size = isTypingReply ? 'line' : restingSize;
  const openProducts = (): void => setOpenSheet('products');
  const notices = (
    <ConsoleNotices
      broadcastId={broadcast.id}
      dismissedIds={dismissedNoticeIds}
      onDismiss={(noticeId) => setDismissedNoticeIds([...dismissedNoticeIds, noticeId])}
    />
  );

  return (
    <BroadcastHealthProvider broadcast={broadcast}>
      <ConsoleHeader>
        <StreamStateLabel broadcast={broadcast} />
        {broadcast.state === 'live' && <EndBroadcastButton broadcastId={broadcast.id} />}
      </ConsoleHeader>
      <ConsoleSummary broadcast={broadcast} size={size} onPress={() => setOpenSheet('status')} />
      <ConsoleProducts
        broadcast={broadcast}
        size={size}
        isDrawerOpen={openSheet === 'products'}
        onDrawerChange={(isOpen) => setOpenSheet(isOpen ? 'products' : null)}
      />
      {!isTypingReply && <ConsoleTabs tab={tab} onChange={setTab} />}
      <ConnectionBar />
      {tab === 'chat' ? (
        <ChatPanel
          broadcast={broadcast}
          filter={chatFilter}
          notices={notices}
          isKeyboardVisible={isTypingReply}
          onChangeFilter={setChatFilter}
          onOpenProducts={openProducts}
          onRetry={retryFeeds}
        />
      ) : (
        <OrdersPanel notices={notices} onOpenProducts={openProducts} onRetry={retryFeeds} />
      )}
      <StatusSheet
        broadcast={broadcast}
        isVisible={openSheet === 'status'}
        onClose={() => setOpenSheet(null)}
      />
    </BroadcastHealthProvider>
  );
}
