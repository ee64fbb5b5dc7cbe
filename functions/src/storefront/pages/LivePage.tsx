/** @jsxImportSource hono/jsx */
import type { Broadcast } from '@dangol/domain';
import type { FC } from 'hono/jsx';
import { Document } from '../components/Document';
import { FormError } from '../components/Field';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { StoreLogo } from '../components/Picture';
import { ShareButton } from '../components/ShareButton';
import { useSite, useView } from '../components/viewContext';

const LiveHeader: FC<{ broadcast: Broadcast }> = ({ broadcast }) => {
  const { common, main, live } = useView().strings;
  const { store, basePath } = useSite();
  return (
    <div class="live-header">
      <div class="row">
        <a href={`${basePath}/`} class="live-home" aria-label={common.home}>
          <Icon name="back" />
          <StoreLogo />
        </a>
        <div class="column grow">
          <h1 class="one-line">{broadcast.title}</h1>
          <span class="small one-line">{store.name}</span>
        </div>
        <button
          type="button"
          class="icon-button glass"
          data-sound
          aria-label={live.sound}
          aria-pressed="false"
        >
          <Icon name="muted" />
          <Icon name="sound" />
        </button>
        <ShareButton class="icon-button glass" />
      </div>
      <p class="live-badges">
        <span class="pill pill-live">{main.liveNow}</span>
        <span class="pill pill-dark">
          <Icon name="person" />
          <span>
            <span data-viewer-count>0</span>
            {live.viewersSuffix}
          </span>
        </span>
        <span class="pill pill-warning" data-offline role="status" hidden>
          {live.offline}
        </span>
      </p>
    </div>
  );
};

/** browser/live/setUpLivePage.ts shows at most one of these over the video. */
const StageNotices: FC<{ productsSheetPath: string }> = ({ productsSheetPath }) => {
  const { live } = useView().strings;
  return (
    <div class="live-stage" aria-live="polite">
      <p class="live-connecting" data-stage="connecting">
        <span class="spinner" />
        {live.connecting}
      </p>
      <div data-stage="full" hidden>
        <Notice icon="people" title={live.fullTitle} message={live.fullMessage}>
          <button type="button" class="button button-light" data-sheet={productsSheetPath}>
            {live.seeProducts}
          </button>
        </Notice>
      </div>
      <div data-stage="signalLost" hidden>
        <Notice icon="clock" title={live.signalLostTitle} message={live.signalLostMessage} />
      </div>
      <div data-stage="ended" hidden>
        <Notice icon="heart" title={live.endedTitle} message={live.replayProcessing} />
      </div>
      <button type="button" class="play-button glass" data-stage="paused" aria-label={live.play} hidden>
        <Icon name="play" />
      </button>
    </div>
  );
};

const PinnedProduct: FC = () => {
  const { common, live } = useView().strings;
  return (
    <section class="pinned row" data-pinned aria-label={live.pinned} hidden>
      <span class="picture picture-thumbnail">
        <Icon name="bag" />
        <img alt="" hidden />
      </span>
      <span class="column grow">
        <span class="eyebrow">{live.pinned}</span>
        <span class="one-line" data-pinned-name />
        <strong class="price" data-pinned-price />
      </span>
      <button type="button" class="button button-small" data-pinned-buy>
        {common.buy}
      </button>
      <span class="pill pill-neutral" data-pinned-sold-out>
        {common.soldOut}
      </span>
    </section>
  );
};

/** The frame of a live broadcast. browser/live fills it from the polled snapshot. */
export const LivePage: FC<{ broadcast: Broadcast }> = ({ broadcast }) => {
  const { live } = useView().strings;
  const productsSheetPath = `/featured/${broadcast.id}`;
  return (
    <Document title={broadcast.title} imageUrl={broadcast.cover_url}>
      <main class="live" data-live={broadcast.id}>
        <video poster={broadcast.cover_url ?? undefined} aria-label={broadcast.title} muted playsinline />
        <LiveHeader broadcast={broadcast} />
        <StageNotices productsSheetPath={productsSheetPath} />
        <div class="live-footer">
          <div class="chat" data-chat role="log" aria-label={live.chat} tabindex={0} />
          <PinnedProduct />
          <form method="post" data-chat-form novalidate>
            <FormError />
            <div class="row">
              <button
                type="button"
                class="button button-small"
                data-sheet={productsSheetPath}
                data-open-products
              >
                <Icon name="bag" />
                {live.products}
              </button>
              <div class="chat-box glass grow">
                <input
                  name="body"
                  placeholder={live.chatPlaceholder}
                  aria-label={live.chatPlaceholder}
                  autocomplete="off"
                  enterkeyhint="send"
                />
                <button type="submit" class="icon-button" aria-label={live.send}>
                  <Icon name="send" />
                </button>
              </div>
            </div>
          </form>
        </div>
      </main>
    </Document>
  );
};
