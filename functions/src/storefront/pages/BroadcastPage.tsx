/** @jsxImportSource hono/jsx */
import { canGoLive, type Broadcast } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { formatDate, formatDateTime } from '../components/formatDates';
import { Notice } from '../components/Notice';
import { Picture } from '../components/Picture';
import { ProductRows } from '../components/Products';
import { ShareButton } from '../components/ShareButton';
import { StoreLayout } from '../components/StoreLayout';
import { VideoPlayer } from '../components/VideoPlayer';
import { useSite, useView } from '../components/viewContext';
import type { FeaturedBroadcast } from '../publicCatalog';

const Countdown: FC<{ broadcast: Broadcast }> = ({ broadcast }) => {
  const { strings, language, nowMs } = useView();
  return (
    <section class="section">
      <div class="poster">
        <Picture url={broadcast.cover_url} shape="fill" fallbackIcon="video" />
        <span class="pill pill-dark">{strings.main.upcoming}</span>
        <ShareButton class="icon-button glass" />
        <div class="poster-caption">
          <span>{formatDateTime(broadcast.scheduled_at, language)}</span>
          <h1 class="poster-title">{broadcast.title}</h1>
        </div>
      </div>
      <div
        class="card stack countdown"
        data-countdown={broadcast.id}
        data-remaining-ms={broadcast.scheduled_at - nowMs}
      >
        <div class="stack" data-countdown-running>
          <h2>{strings.live.startsIn}</h2>
          <p class="countdown-units" role="timer">
            {strings.live.units.map((unit) => (
              <span class="column">
                <strong data-countdown-value>--</strong>
                <span class="caption">{unit}</span>
              </span>
            ))}
          </p>
        </div>
        <h2 class="accent" data-countdown-finished hidden>
          {strings.live.startingSoon}
        </h2>
        <p class="caption">{strings.live.autoStart}</p>
      </div>
    </section>
  );
};

const BroadcastOverview: FC<{ broadcast: Broadcast }> = ({ broadcast }) => {
  const { strings, language, nowMs } = useView();
  const { live, main } = strings;
  if (broadcast.state === 'scheduled') {
    if (canGoLive(useSite().store, nowMs)) return <Countdown broadcast={broadcast} />;
    return <Notice heading="h1" icon="clock" title={broadcast.title} message={main.livePaused} />;
  }
  if (broadcast.state === 'failed') {
    return <Notice heading="h1" icon="video" title={live.failedTitle} message={live.failedMessage} />;
  }
  if (broadcast.vod_url === null) {
    const message = broadcast.replay_status === 'processing' ? live.replayProcessing : live.replayMissing;
    return <Notice heading="h1" icon="heart" title={live.endedTitle} message={message} />;
  }
  const caption = `${main.replay} · ${formatDate(broadcast.started_at ?? broadcast.scheduled_at, language)}`;
  return (
    <VideoPlayer
      url={broadcast.vod_url}
      posterUrl={broadcast.cover_url}
      title={broadcast.title}
      caption={caption}
    />
  );
};

/** A broadcast before and after it is live. */
export const BroadcastPage: FC<FeaturedBroadcast> = ({ broadcast, featuredProducts }) => {
  const { strings, language } = useView();
  return (
    <StoreLayout
      title={broadcast.title}
      description={formatDateTime(broadcast.scheduled_at, language)}
      imageUrl={broadcast.cover_url}
    >
      <BroadcastOverview broadcast={broadcast} />
      <section id="products" class="section">
        <h2>{strings.live.featuredTitle}</h2>
        <ProductRows items={featuredProducts} />
      </section>
    </StoreLayout>
  );
};
