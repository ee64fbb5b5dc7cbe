/** @jsxImportSource hono/jsx */
import { canGoLive, maskName, type Broadcast, type Member, type Product } from '@dangol/domain';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { formatDateTime } from '../components/formatDates';
import { Icon } from '../components/Icon';
import { EmptyCard, Notice } from '../components/Notice';
import { Picture } from '../components/Picture';
import { Price, ProductGrid } from '../components/Products';
import { StoreLayout } from '../components/StoreLayout';
import { useSite, useView } from '../components/viewContext';
import type { MainSection, StoreContent } from '../loadMainPage';

const Section: FC<PropsWithChildren<{ title: string; morePath?: string }>> = ({
  title,
  morePath,
  children,
}) => (
  <section class="section">
    <div class="row">
      <h2 class="grow">{title}</h2>
      {morePath && (
        <a class="section-link" href={useSite().basePath + morePath}>
          {useView().strings.main.seeAll}
          <Icon name="forward" />
        </a>
      )}
    </div>
    {children}
  </section>
);

const BroadcastHero: FC<{ broadcast: Broadcast }> = ({ broadcast }) => {
  const { strings, language } = useView();
  const isLive = broadcast.state === 'live';
  return (
    <a class="poster" href={`${useSite().basePath}/live/${broadcast.id}`}>
      <Picture url={broadcast.cover_url} shape="fill" fallbackIcon="video" />
      <span class={isLive ? 'pill pill-live' : 'pill pill-dark'}>
        {isLive ? strings.main.liveNow : strings.main.upcoming}
      </span>
      <span class="poster-caption">
        {!isLive && <span>{formatDateTime(broadcast.scheduled_at, language)}</span>}
        <strong class="poster-title two-lines">{broadcast.title}</strong>
        <span class="button button-small button-light">
          <Icon name={isLive ? 'play' : 'bag'} />
          {isLive ? strings.main.watch : strings.main.preview}
        </span>
      </span>
    </a>
  );
};

const LiveSection: FC<{ broadcasts: Broadcast[] }> = ({ broadcasts }) => {
  const { strings, language, nowMs } = useView();
  const { store, basePath } = useSite();
  // A suspended store keeps a broadcast that is already live, but cannot start the scheduled ones.
  const isPaused = !canGoLive(store, nowMs);
  const [firstBroadcast, ...laterBroadcasts] = broadcasts.filter(
    ({ state }) => !isPaused || state === 'live',
  );
  return (
    <Section title={strings.main.liveTitle}>
      {firstBroadcast ? (
        <BroadcastHero broadcast={firstBroadcast} />
      ) : (
        <EmptyCard icon="video" message={isPaused ? strings.main.livePaused : strings.main.liveEmpty} />
      )}
      {laterBroadcasts.map((broadcast) => (
        <a class="card card-compact row" href={`${basePath}/live/${broadcast.id}`}>
          <Picture url={broadcast.cover_url} shape="thumbnail" fallbackIcon="video" />
          <span class="column grow">
            <span class="eyebrow">{formatDateTime(broadcast.scheduled_at, language)}</span>
            <strong class="two-lines">{broadcast.title}</strong>
          </span>
          <Icon name="forward" />
        </a>
      ))}
    </Section>
  );
};

interface VideoCardProps {
  path: string;
  imageUrl: string | null | undefined;
  badge: string;
  title: string;
  product: Product | undefined;
}

const VideoCard: FC<VideoCardProps> = ({ path, imageUrl, badge, title, product }) => (
  <li>
    <a class="video-card" href={useSite().basePath + path}>
      <Picture url={imageUrl} shape="portrait" fallbackIcon="video">
        <span class="pill pill-dark">
          <Icon name="play" />
          {badge}
        </span>
      </Picture>
      <strong class="two-lines">{title}</strong>
      {product && (
        <span class="video-product">
          <Picture url={product.images[0]} shape="thumbnail" />
          <span class="column grow">
            <span class="one-line">{product.name}</span>
            <Price product={product} />
          </span>
        </span>
      )}
    </a>
  </li>
);

const ContentSection: FC<StoreContent> = ({ clips, replays }) => {
  const { main } = useView().strings;
  return (
    <Section title={main.contentTitle}>
      {clips.length + replays.length === 0 ? (
        <EmptyCard icon="play" message={main.contentEmpty} />
      ) : (
        <ul class="carousel">
          {clips.map(({ clip, product }) => (
            <VideoCard
              path={`/clips/${clip.id}`}
              imageUrl={clip.thumb_url ?? product?.images[0]}
              badge={main.plays(clip.views)}
              title={clip.title}
              product={product}
            />
          ))}
          {replays.map(({ broadcast, product }) => (
            <VideoCard
              path={`/live/${broadcast.id}`}
              imageUrl={broadcast.cover_url}
              badge={main.replay}
              title={broadcast.title}
              product={product}
            />
          ))}
        </ul>
      )}
    </Section>
  );
};

const LoyalSection: FC<{ members: Member[] }> = ({ members }) => {
  const { main, common } = useView().strings;
  const { store, basePath } = useSite();
  return (
    <Section title={main.loyalTitle}>
      {members.length === 0 ? (
        <EmptyCard icon="heart" message={main.loyalEmpty} />
      ) : (
        <ol class="card regulars">
          {members.map((member, index) => (
            <li>
              <span class="regular-rank">{index + 1}</span>
              <span class="column grow">
                <strong>{maskName(member.name)}</strong>
                <span class="caption">{main.orderCount(member.paid_order_count)}</span>
              </span>
            </li>
          ))}
        </ol>
      )}
      {store.invite_points_enabled && (
        <a class="card card-tint row" href={`${basePath}/me`}>
          <span class="icon-tile">
            <Icon name="gift" />
          </span>
          <span class="column grow">
            <strong>{main.inviteOffer(common.points(store.invite_points_amount))}</strong>
            <span class="small">{main.inviteOfferDetail}</span>
          </span>
          <Icon name="forward" />
        </a>
      )}
    </Section>
  );
};

const MainSectionView: FC<{ section: MainSection }> = ({ section }) => {
  switch (section.kind) {
    case 'live_preview':
      return <LiveSection broadcasts={section.broadcasts} />;
    case 'products':
      return (
        <Section
          title={useView().strings.main.productsTitle}
          morePath={section.hasMore ? '/products' : undefined}
        >
          <ProductGrid products={section.products} />
        </Section>
      );
    case 'content':
      return <ContentSection clips={section.clips} replays={section.replays} />;
    case 'loyal':
      return <LoyalSection members={section.members} />;
  }
};

export const MainPage: FC<{ sections: MainSection[] }> = ({ sections }) => {
  const { main } = useView().strings;
  const coverUrl = sections.find((section) => section.kind === 'live_preview')?.broadcasts[0]?.cover_url;
  return (
    <StoreLayout imageUrl={coverUrl}>
      <h1 class="visually-hidden">{useSite().store.name}</h1>
      {sections.length === 0 && (
        <Notice icon="store" title={main.openingTitle} message={main.openingMessage} />
      )}
      {sections.map((section) => (
        <MainSectionView section={section} />
      ))}
    </StoreLayout>
  );
};
