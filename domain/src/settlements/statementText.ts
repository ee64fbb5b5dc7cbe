import { formatInteger, formatSeoulDateTime, formatWon, getSeoulDateKey, type Language } from '../common';
import type { StatementContent } from './buildStatement';

const ENGLISH_LABELS = {
  heading: (revision: number) =>
    revision === 1 ? 'Settlement statement' : `Settlement statement, revision ${revision}`,
  period: (start: string, end: string) => `${start} – ${end} (Korea time)`,
  netSales: 'Net sales, all yours',
  gross: (count: number) => `Gross · ${formatInteger(count)} ${count === 1 ? 'order' : 'orders'}`,
  cancelled: (count: number) => `Cancelled · ${formatInteger(count)} ${count === 1 ? 'order' : 'orders'}`,
  commission: 'Commission',
  net: 'Net',
  received: 'Received',
  pending: 'To be paid',
  salesOverTime: 'Sales through the show',
  peakViewers: (count: number) => `Peak ${formatInteger(count)} ${count === 1 ? 'viewer' : 'viewers'}`,
  salesByProduct: 'Sales by product',
  quantity: (count: number) => `${formatInteger(count)} sold`,
  otherProducts: (count: number) => `${formatInteger(count)} more`,
  points: 'Paid with points',
  noSales: 'Nothing was sold in this broadcast.',
  footnote: (issuedAt: string) =>
    `Figures as of ${issuedAt}. If orders are paid or cancelled later, send a revised statement from the Dangol app.`,
};

export type StatementLabels = typeof ENGLISH_LABELS;

// Kept in the domain because the mail, the Settlement screen and its shared text use the same words.
export const STATEMENT_LABELS: Record<Language, StatementLabels> = {
  en: ENGLISH_LABELS,
  ko: {
    heading: (revision) => (revision === 1 ? '방송 정산서' : `방송 정산서 (${revision}차)`),
    period: (start, end) => `${start} ~ ${end}`,
    netSales: '순매출, 모두 사장님 몫이에요',
    gross: (count) => `총매출 · ${formatInteger(count)}건`,
    cancelled: (count) => `취소 · ${formatInteger(count)}건`,
    commission: '판매 수수료',
    net: '순매출',
    received: '입금 완료',
    pending: '입금 대기',
    salesOverTime: '시간대별 매출',
    peakViewers: (count) => `최고 동시 시청 ${formatInteger(count)}명`,
    salesByProduct: '상품별 매출',
    quantity: (count) => `${formatInteger(count)}개 판매`,
    otherProducts: (count) => `그 외 ${formatInteger(count)}개 상품`,
    points: '포인트 사용',
    noSales: '이번 방송에서는 판매된 상품이 없어요.',
    footnote: (issuedAt) =>
      `${issuedAt} 기준 금액이에요. 이후 입금이나 취소가 생기면 단골 앱에서 수정 정산서를 보낼 수 있어요.`,
  },
};

export function formatStatementPeriod(statement: StatementContent, language: Language): string {
  const start = formatSeoulDateTime(statement.started_at);
  const end = formatSeoulDateTime(statement.ended_at).replace(
    `${getSeoulDateKey(statement.started_at)} `,
    '',
  );
  return STATEMENT_LABELS[language].period(start, end);
}

export function formatStatementText(
  statement: StatementContent,
  storeName: string,
  language: Language,
): string {
  const labels = STATEMENT_LABELS[language];
  const productLines = statement.sales_by_product.map(
    ({ name, quantity, sales_krw }) => `- ${name} (${labels.quantity(quantity)}): ${formatWon(sales_krw)}`,
  );
  if (statement.points_krw > 0) productLines.push(`- ${labels.points}: ${formatWon(-statement.points_krw)}`);
  return [
    `${storeName} · ${labels.heading(statement.revision)}`,
    statement.broadcast_title,
    formatStatementPeriod(statement, language),
    labels.peakViewers(statement.peak_viewers),
    '',
    `${labels.gross(statement.order_count)}: ${formatWon(statement.gross_krw)}`,
    `${labels.cancelled(statement.cancelled_count)}: ${formatWon(-statement.cancelled_krw)}`,
    `${labels.commission}: ${formatWon(0)}`,
    `${labels.net}: ${formatWon(statement.net_krw)}`,
    `  ${labels.received}: ${formatWon(statement.received_krw)}`,
    `  ${labels.pending}: ${formatWon(statement.pending_krw)}`,
    '',
    ...(productLines.length > 0 ? [labels.salesByProduct, ...productLines] : [labels.noSales]),
    '',
    labels.footnote(formatSeoulDateTime(statement.created_at)),
  ].join('\n');
}
