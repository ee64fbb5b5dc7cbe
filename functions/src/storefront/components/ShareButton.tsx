/** @jsxImportSource hono/jsx */
import type { FC } from 'hono/jsx';
import { Icon } from './Icon';
import { useSite, useView } from './viewContext';

/** Opens the phone's share sheet for the current page. */
export const ShareButton: FC<{ class: string }> = (props) => {
  const { storeUrl, path } = useSite();
  return (
    <button
      type="button"
      class={props.class}
      data-share={`${storeUrl}${path}`}
      aria-label={useView().strings.common.share}
    >
      <Icon name="share" />
    </button>
  );
};

export const CopyButton: FC<{ text: string }> = ({ text }) => (
  <button type="button" class="button button-tint button-small" data-copy={text}>
    {useView().strings.common.copy}
  </button>
);
