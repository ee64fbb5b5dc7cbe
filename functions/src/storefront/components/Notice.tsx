/** @jsxImportSource hono/jsx */
import type { FC, PropsWithChildren } from 'hono/jsx';
import { Icon, type IconName } from './Icon';

export interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills a page or a sheet. Children are its actions. */
export const Notice: FC<PropsWithChildren<NoticeProps & { heading?: 'h1' | 'h2' }>> = ({
  icon,
  title,
  message,
  heading: Heading = 'h2',
  children,
}) => (
  <div class="notice">
    <span class="notice-icon">
      <Icon name={icon} />
    </span>
    <Heading>{title}</Heading>
    <p>{message}</p>
    {children}
  </div>
);

/** Stands in for a list without items. */
export const EmptyCard: FC<Omit<NoticeProps, 'title'>> = ({ icon, message }) => (
  <p class="card row muted">
    <span class="icon-tile">
      <Icon name={icon} />
    </span>
    {message}
  </p>
);
