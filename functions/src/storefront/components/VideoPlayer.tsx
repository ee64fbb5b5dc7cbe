/** @jsxImportSource hono/jsx */
import type { FC } from 'hono/jsx';
import { Icon } from './Icon';
import { ShareButton } from './ShareButton';
import { useView } from './viewContext';

interface VideoPlayerProps {
  url: string;
  posterUrl: string | null;
  title: string;
  caption: string;
  /** Set to count a play. */
  clipId?: string;
}

export const VideoPlayer: FC<VideoPlayerProps> = ({ url, posterUrl, title, caption, clipId }) => (
  <>
    <div class="player full-width" data-player data-clip={clipId}>
      <video src={url} poster={posterUrl ?? undefined} aria-label={title} preload="none" playsinline />
      <button type="button" class="play-button glass" aria-label={useView().strings.live.play}>
        <Icon name="play" />
      </button>
    </div>
    <div class="row">
      <div class="column grow">
        <h1>{title}</h1>
        <p class="muted">{caption}</p>
      </div>
      <ShareButton class="button button-tint button-square" />
    </div>
  </>
);
