import { formatInteger, SECOND_MS, type BuyerLeaseResponse, type LiveSnapshot } from '@dangol/domain';
import { getJson } from '../api';
import { getElement, onClick, setText } from '../dom';
import { pollWhileVisible } from '../polling';
import { reloadPageAfterSheet } from '../sheet';
import { renderChat, setUpChatForm } from './chat';
import { renderPinnedProduct } from './pinnedProduct';
import { createPlayer, type PlaybackStatus } from './player';
import { keepViewerLease } from './viewerLease';

interface LiveState {
  snapshot: LiveSnapshot | null;
  lease: BuyerLeaseResponse | null;
  playbackStatus: PlaybackStatus;
}

/** Each stage but `playing` has a notice with the same `data-stage`. */
type Stage = PlaybackStatus | 'ended' | 'full' | 'signalLost';

function getStage({ snapshot, lease, playbackStatus }: LiveState): Stage {
  if (snapshot && snapshot.state !== 'live') return 'ended';
  if (lease?.status === 'full') return 'full';
  return snapshot?.isSignalOnline === false ? 'signalLost' : playbackStatus;
}

export function setUpLivePage(root: HTMLElement): void {
  const broadcastId = root.dataset.live ?? '';
  const video = getElement<HTMLVideoElement>(root, 'video');
  const offlineNotice = getElement(root, '[data-offline]');
  const state: LiveState = { snapshot: null, lease: null, playbackStatus: 'connecting' };
  const player = createPlayer(video, (playbackStatus) => {
    state.playbackStatus = playbackStatus;
    renderStage();
  });

  function renderStage(): void {
    const stage = getStage(state);
    root.classList.toggle('live-playing', stage === 'playing');
    for (const notice of root.querySelectorAll<HTMLElement>('[data-stage]')) {
      notice.hidden = notice.dataset.stage !== stage;
    }
  }

  function updatePlayback(): void {
    const { lease, snapshot } = state;
    player.setSource(lease?.status === 'admitted' && snapshot?.isSignalOnline ? lease.playbackUrl : null);
    renderStage();
  }

  async function refreshSnapshot(): Promise<void> {
    const snapshot = await getJson<LiveSnapshot>(`/live/${broadcastId}`);
    state.snapshot = snapshot;
    offlineNotice.hidden = true;
    setText(getElement(root, '[data-viewer-count]'), formatInteger(snapshot.viewerCount));
    renderPinnedProduct(getElement(root, '[data-pinned]'), snapshot.pinnedProduct);
    renderChat(getElement(root, '[data-chat]'), snapshot.messages);
    updatePlayback();
    if (snapshot.state !== 'live') reloadPageAfterSheet();
  }

  onClick(root, '[data-stage="paused"]', player.resume);
  onClick(root, '[data-sound]', (button) => {
    video.muted = !video.muted;
    button.setAttribute('aria-pressed', String(!video.muted));
  });
  setUpChatForm(getElement(root, '[data-chat-form]'), broadcastId);
  keepViewerLease(broadcastId, (lease) => {
    state.lease = lease;
    updatePlayback();
  });
  void pollWhileVisible(SECOND_MS, refreshSnapshot, () => (offlineNotice.hidden = false));
  // A purchase link ends in #products.
  if (location.hash === '#products') getElement(root, '[data-open-products]').click();
}
