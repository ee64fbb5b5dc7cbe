/** @jsxImportSource hono/jsx */
import type { FC } from 'hono/jsx';
import { Document } from '../components/Document';
import { Notice } from '../components/Notice';
import { StoreLayout } from '../components/StoreLayout';
import { useSite, useView } from '../components/viewContext';

export const UnknownStorePage: FC = () => {
  const { notice, footer } = useView().strings;
  return (
    <Document title={notice.unknownStoreTitle}>
      <main class="page page-centered">
        <Notice
          heading="h1"
          icon="store"
          title={notice.unknownStoreTitle}
          message={notice.unknownStoreMessage}
        />
        <p class="caption">{footer.host}</p>
      </main>
    </Document>
  );
};

/** Needs no store, because finding the store may be what failed. */
export const ErrorPage: FC = () => {
  const { notice, common } = useView().strings;
  return (
    <Document title={notice.errorTitle}>
      <main class="page page-centered">
        <Notice heading="h1" icon="alert" title={notice.errorTitle} message={notice.errorMessage}>
          <a class="button" href="">
            {common.retry}
          </a>
        </Notice>
      </main>
    </Document>
  );
};

export const ClosedStorePage: FC = () => {
  const { notice } = useView().strings;
  return (
    <StoreLayout title={notice.closedTitle}>
      <Notice heading="h1" icon="store" title={notice.closedTitle} message={notice.closedMessage} />
    </StoreLayout>
  );
};

export const NotFoundPage: FC = () => {
  const { notice, common } = useView().strings;
  return (
    <StoreLayout title={notice.notFoundTitle}>
      <Notice heading="h1" icon="search" title={notice.notFoundTitle} message={notice.notFoundMessage}>
        <a class="button" href={`${useSite().basePath}/`}>
          {common.home}
        </a>
      </Notice>
    </StoreLayout>
  );
};

export const PolicyPage: FC = () => {
  const { policy } = useView().strings;
  return (
    <StoreLayout title={policy.title}>
      <section class="section">
        <h1>{policy.title}</h1>
        <div class="card divided">
          {policy.sections(useSite().store.name).map(([heading, text]) => (
            <div class="column">
              <h2>{heading}</h2>
              <p class="muted">{text}</p>
            </div>
          ))}
        </div>
      </section>
    </StoreLayout>
  );
};
