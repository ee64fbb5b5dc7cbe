/** @jsxImportSource hono/jsx */
import type { FC, PropsWithChildren } from 'hono/jsx';
import { Icon, type IconName } from './Icon';
import { useSite } from './viewContext';

interface PictureProps {
  url: string | null | undefined;
  shape: 'square' | 'portrait' | 'thumbnail' | 'fill';
  fallbackIcon?: IconName;
}

/** Decorative, because its name always stands beside it. Children are drawn over it. */
export const Picture: FC<PropsWithChildren<PictureProps>> = ({
  url,
  shape,
  fallbackIcon = 'bag',
  children,
}) => (
  <span class={`picture picture-${shape}`}>
    {url ? (
      <img src={url} alt="" loading={shape === 'fill' ? 'eager' : 'lazy'} />
    ) : (
      <Icon name={fallbackIcon} />
    )}
    {children}
  </span>
);

export const StoreLogo: FC = () => {
  const { store } = useSite();
  return (
    <span class="logo" aria-hidden="true">
      {store.logo_url ? <img src={store.logo_url} alt="" /> : Array.from(store.name)[0]}
    </span>
  );
};
