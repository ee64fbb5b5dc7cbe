/** @jsxImportSource hono/jsx */
import {
  formatSeoulDateTime,
  formatStatementPeriod,
  formatWon,
  STATEMENT_LABELS,
  type Language,
  type SalesInterval,
  type StatementContent,
} from '@dangol/domain';
import type { Child, FC } from 'hono/jsx';

// Mail clients support neither style sheets nor flexbox reliably, hence the tables and inline styles.
const NAVY = '#151D4F';
const TEXT = '#111827';
const SECONDARY_TEXT = '#6B7280';
const BORDER = '#E5E7EB';
const FONT_FAMILY = "-apple-system,'Apple SD Gothic Neo','Malgun Gothic','Segoe UI',Roboto,Arial,sans-serif";
const CHART_HEIGHT_PX = 72;
/** Gmail clips a message above 102 KB. The text part and the app list every product. */
const MAX_PRODUCT_ROW_COUNT = 100;

const Table: FC<{ style?: string; children: Child }> = ({ style = '', children }) => (
  <table role="presentation" cellpadding={0} cellspacing={0} width="100%" style={style}>
    {children}
  </table>
);

const Section: FC<{ title?: string; caption?: string; children: Child }> = ({ title, caption, children }) => (
  <tr>
    <td style={`padding:20px 24px;border-bottom:1px solid ${BORDER}`}>
      {title && <h2 style={`margin:0;font-size:16px;color:${TEXT}`}>{title}</h2>}
      {caption && <div style={`padding-top:2px;font-size:13px;color:${SECONDARY_TEXT}`}>{caption}</div>}
      {children}
    </td>
  </tr>
);

interface AmountRowProps {
  label: string;
  detail?: string;
  amountKrw: number;
  cellStyle?: string;
}

const AmountRow: FC<AmountRowProps> = ({ label, detail, amountKrw, cellStyle = '' }) => (
  <tr>
    <td style={`padding:7px 12px 7px 0;overflow-wrap:anywhere;${cellStyle}`}>
      {label}
      {detail && <div style={`font-size:13px;color:${SECONDARY_TEXT}`}>{detail}</div>}
    </td>
    <td align="right" style={`padding:7px 0;font-weight:600;white-space:nowrap;${cellStyle}`}>
      {formatWon(amountKrw)}
    </td>
  </tr>
);

const SalesChart: FC<{ intervals: SalesInterval[]; endedAtMs: number }> = ({ intervals, endedAtMs }) => {
  const maxKrw = Math.max(...intervals.map((interval) => interval.net_krw));
  const formatTime = (timestampMs: number): string => formatSeoulDateTime(timestampMs).slice(-5);
  return (
    <>
      <Table style="margin-top:12px;table-layout:fixed">
        <tr>
          {intervals.map(({ started_at, net_krw }) => (
            <td
              valign="bottom"
              title={`${formatTime(started_at)} ${formatWon(net_krw)}`}
              style="padding:0 2px"
            >
              <div
                style={`height:${Math.max(3, Math.round((net_krw / maxKrw) * CHART_HEIGHT_PX))}px;border-radius:4px;background:${net_krw === maxKrw ? '#F97316' : '#C7CDEF'}`}
              />
            </td>
          ))}
        </tr>
      </Table>
      <Table style={`margin-top:6px;font-size:12px;color:${SECONDARY_TEXT}`}>
        <tr>
          <td>{formatTime(intervals[0]?.started_at ?? endedAtMs)}</td>
          <td align="right">{formatTime(endedAtMs)}</td>
        </tr>
      </Table>
    </>
  );
};

interface StatementProps {
  statement: StatementContent;
  storeName: string;
  language: Language;
}

const ProductTable: FC<StatementProps> = ({ statement, language }) => {
  const labels = STATEMENT_LABELS[language];
  const otherProducts = statement.sales_by_product.slice(MAX_PRODUCT_ROW_COUNT);
  if (statement.sales_by_product.length === 0) return <p style="margin:8px 0 0">{labels.noSales}</p>;
  return (
    <Table style="margin-top:6px">
      {statement.sales_by_product.slice(0, MAX_PRODUCT_ROW_COUNT).map(({ name, quantity, sales_krw }) => (
        <AmountRow label={name} detail={labels.quantity(quantity)} amountKrw={sales_krw} />
      ))}
      {otherProducts.length > 0 && (
        <AmountRow
          label={labels.otherProducts(otherProducts.length)}
          amountKrw={otherProducts.reduce((total, product) => total + product.sales_krw, 0)}
        />
      )}
      {statement.points_krw > 0 && <AmountRow label={labels.points} amountKrw={-statement.points_krw} />}
    </Table>
  );
};

const StatementBody: FC<StatementProps> = (props) => {
  const { statement, storeName, language } = props;
  const labels = STATEMENT_LABELS[language];
  const subtotalStyle = `font-size:14px;color:${SECONDARY_TEXT};padding-top:2px;padding-bottom:2px`;
  return (
    <Table
      style={`max-width:560px;margin:0 auto;background:#FFFFFF;border-radius:16px;font-size:15px;color:${TEXT}`}
    >
      <tr>
        <td
          style={`padding:28px 24px;background:${NAVY};border-radius:16px 16px 0 0;color:#C7CDEF;font-size:13px`}
        >
          <div style="font-weight:600;color:#FDBA74">
            {storeName} · {labels.heading(statement.revision)}
          </div>
          <h1 style="margin:6px 0 2px;font-size:21px;color:#FFFFFF;overflow-wrap:anywhere">
            {statement.broadcast_title}
          </h1>
          <div>{formatStatementPeriod(statement, language)}</div>
          <div style="padding-top:24px;font-size:14px">{labels.netSales}</div>
          <div style="font-size:36px;line-height:1.2;font-weight:700;color:#FFFFFF">
            {formatWon(statement.net_krw)}
          </div>
        </td>
      </tr>
      <Section>
        <Table>
          <AmountRow label={labels.gross(statement.order_count)} amountKrw={statement.gross_krw} />
          <AmountRow
            label={labels.cancelled(statement.cancelled_count)}
            amountKrw={-statement.cancelled_krw}
          />
          <AmountRow label={labels.commission} amountKrw={0} cellStyle="color:#15803D;padding-bottom:12px" />
          <AmountRow
            label={labels.net}
            amountKrw={statement.net_krw}
            cellStyle={`border-top:1px dashed ${BORDER};padding-top:12px;font-size:17px;font-weight:700`}
          />
          <AmountRow label={labels.received} amountKrw={statement.received_krw} cellStyle={subtotalStyle} />
          <AmountRow label={labels.pending} amountKrw={statement.pending_krw} cellStyle={subtotalStyle} />
        </Table>
      </Section>
      {statement.net_krw > 0 && (
        <Section title={labels.salesOverTime} caption={labels.peakViewers(statement.peak_viewers)}>
          <SalesChart intervals={statement.sales_over_time} endedAtMs={statement.ended_at} />
        </Section>
      )}
      <Section title={labels.salesByProduct}>
        <ProductTable {...props} />
      </Section>
      <tr>
        <td style={`padding:20px 24px;font-size:13px;color:${SECONDARY_TEXT}`}>
          {labels.footnote(formatSeoulDateTime(statement.created_at))}
        </td>
      </tr>
    </Table>
  );
};

/** JSX escapes every seller-written text. The mail loads no remote content. */
export function renderStatementHtml(
  statement: StatementContent,
  storeName: string,
  language: Language,
): string {
  const page = (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{STATEMENT_LABELS[language].heading(statement.revision)}</title>
      </head>
      <body
        style={`margin:0;padding:20px 12px;background:#F7F8FC;font-family:${FONT_FAMILY};line-height:1.5;word-break:keep-all`}
      >
        <StatementBody statement={statement} storeName={storeName} language={language} />
      </body>
    </html>
  );
  return `<!doctype html>${page.toString()}`;
}
