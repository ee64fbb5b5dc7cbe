import type Hls from 'hls.js';

const RESTART_DELAY_MS = 3000;

export type PlaybackStatus = 'connecting' | 'playing' | 'paused';

export interface Player {
  /** Plays `playbackUrl`, restarting after errors, or stops when it is null. */
  setSource(playbackUrl: string | null): void;
  resume(): void;
}

export function createPlayer(
  video: HTMLVideoElement,
  handleStatus: (status: PlaybackStatus) => void,
): Player {
  let sourceUrl: string | null = null;
  let hls: Hls | null = null;
  let restartTimeoutId = 0;
  let startCount = 0;

  function resumePlayback(): void {
    video.play().catch((error: DOMException) => {
      // Low-power modes refuse even muted autoplay, and then the buyer has to tap.
      if (error.name === 'NotAllowedError') handleStatus('paused');
    });
  }

  function scheduleRestart(): void {
    handleStatus('connecting');
    clearTimeout(restartTimeoutId);
    restartTimeoutId = setTimeout(restartPlayback, RESTART_DELAY_MS);
  }

  async function attachSource(playbackUrl: string, startNumber: number): Promise<void> {
    // The light build is a separate chunk, which only an admitted viewer downloads.
    const { default: HlsPlayer } = await import('hls.js/light');
    if (startNumber !== startCount) return;
    if (HlsPlayer.isSupported()) {
      hls = new HlsPlayer({ enableWorker: false, backBufferLength: 30, maxLiveSyncPlaybackRate: 1.2 });
      hls.on(HlsPlayer.Events.ERROR, (_event, { fatal }) => fatal && scheduleRestart());
      hls.loadSource(playbackUrl);
      hls.attachMedia(video);
    } else {
      // iPhones before iOS 17.1 have no media source API, and play HLS natively.
      video.src = playbackUrl;
    }
    resumePlayback();
  }

  function restartPlayback(): void {
    clearTimeout(restartTimeoutId);
    startCount += 1;
    hls?.destroy();
    hls = null;
    video.removeAttribute('src');
    video.load();
    handleStatus('connecting');
    if (sourceUrl !== null) attachSource(sourceUrl, startCount).catch(scheduleRestart);
  }

  video.addEventListener('playing', () => handleStatus('playing'));
  video.addEventListener('pause', () => handleStatus('paused'));
  video.addEventListener('error', scheduleRestart);
  video.addEventListener('ended', scheduleRestart);
  video.addEventListener('resize', () =>
    video.classList.toggle('landscape', video.videoWidth > video.videoHeight),
  );

  return {
    resume: resumePlayback,
    setSource(playbackUrl) {
      if (playbackUrl === sourceUrl) return;
      sourceUrl = playbackUrl;
      restartPlayback();
    },
  };
}
