/** @jsxImportSource hono/jsx */
import type { FC } from 'hono/jsx';
import { ShareButton } from './ShareButton';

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
    <video
      class="player full-width"
      src={url}
      poster={posterUrl ?? undefined}
      data-clip={clipId}
      aria-label={title}
      preload="none"
      controls
      playsinline
    />
    <div class="row">
      <div class="column grow">
        <h1>{title}</h1>
        <p class="muted">{caption}</p>
      </div>
      <ShareButton class="button button-tint button-square" />
    </div>
  </>
);
