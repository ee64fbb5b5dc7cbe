/** @jsxImportSource hono/jsx */
import type { BusinessDetails } from '@dangol/domain';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { Document, type DocumentProps } from './Document';
import { Icon } from './Icon';
import { StoreLogo } from './Picture';
import { useSite, useView } from './viewContext';

const FAIR_TRADE_COMMISSION_RECORD_URL = 'https://www.ftc.go.kr/bizCommPop.do?wrkr_no=';

const Header: FC = () => {
  const { store, basePath } = useSite();
  return (
    <header class="header">
      <a class="header-store" href={`${basePath}/`}>
        <StoreLogo />
        <span class="one-line">{store.name}</span>
      </a>
      {store.deletion_requested_at === null && (
        <a class="icon-button" href={`${basePath}/me`} aria-label={useView().strings.common.myPage}>
          <Icon name="person" />
        </a>
      )}
    </header>
  );
};

const BusinessDetailList: FC<{ details: BusinessDetails }> = ({ details }) => {
  const { footer } = useView().strings;
  const rows = [
    [footer.tradeName, details.trade_name],
    [footer.representative, details.representative_name],
    [footer.address, details.address],
    [footer.phone, <a href={`tel:${details.phone}`}>{details.phone}</a>],
    [footer.email, <a href={`mailto:${details.email}`}>{details.email}</a>],
    [footer.registrationNumber, details.registration_number],
    [footer.mailOrderNumber, details.mail_order_number],
  ];
  return (
    <dl>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </>
        ))}
    </dl>
  );
};

const Footer: FC = () => {
  const { strings, language } = useView();
  const { store, basePath } = useSite();
  const details = store.business_details;
  const otherLanguage = language === 'ko' ? 'en' : 'ko';
  return (
    <footer class="footer">
      <strong>{store.name}</strong>
      {details && <BusinessDetailList details={details} />}
      <p class="footer-links">
        <a href={`${basePath}/policy`}>{strings.policy.title}</a>
        {details && (
          <a href={FAIR_TRADE_COMMISSION_RECORD_URL + details.registration_number.replace(/\D/g, '')}>
            {strings.footer.checkRecord}
          </a>
        )}
        <a href={`?lang=${otherLanguage}`} lang={otherLanguage}>
          {strings.footer.otherLanguage}
        </a>
      </p>
      <p>{strings.footer.host}</p>
    </footer>
  );
};

export const StoreLayout: FC<PropsWithChildren<DocumentProps>> = ({ children, ...documentProps }) => (
  <Document {...documentProps}>
    <Header />
    <main class="page">{children}</main>
    <Footer />
  </Document>
);
