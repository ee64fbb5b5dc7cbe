import {
  formatAddressLines,
  getSeoulDateKey,
  type Language,
  type Member,
  type MemberActions,
} from '@dangol/domain';
import { stringify } from 'csv-stringify/sync';
import { FieldPath } from 'firebase-admin/firestore';
import { listDocuments, queryStoreDocuments } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { decryptMemberContact } from './getMemberContact';

type Action = MemberActions['exportMembers'];

/** About 1.5 MB of CSV, well within a callable response. */
const DEFAULT_PAGE_SIZE = 10_000;

const HEADERS: Record<Language, string[]> = {
  en: ['Name', 'Phone', 'Address', 'Joined', 'Paid orders', 'Total spent (KRW)', 'Points', 'Invite code'],
  ko: ['이름', '휴대폰 번호', '주소', '가입일', '결제 건수', '누적 구매액(원)', '포인트', '초대 코드'],
};

// A spreadsheet drops the leading zero of a cell that holds only digits, so the phone keeps its
// hyphens and the postal code shares the address cell.
function buildRow(context: ServerContext, member: Member): (string | number | null)[] {
  const { phoneNumber, address } = decryptMemberContact(context, member);
  return [
    member.name,
    phoneNumber,
    address && `(${address.postalCode}) ${formatAddressLines(address)}`,
    getSeoulDateKey(member.joined_at),
    member.paid_order_count,
    member.total_spent_krw,
    member.points,
    member.invite_code,
  ];
}

export async function exportMembers(
  context: ServerContext,
  { storeId }: Pick<StaffCaller, 'storeId'>,
  { cursor, language }: Action['input'],
  pageSize: number = DEFAULT_PAGE_SIZE,
): Promise<Action['output']> {
  const isFirstPage = cursor === null;
  const query = queryStoreDocuments(context, 'members', storeId)
    .orderBy(FieldPath.documentId())
    .limit(pageSize + 1);
  const members = await listDocuments(isFirstPage ? query : query.startAt(cursor));
  const rows = members
    .slice(0, pageSize)
    .filter((member) => member.erased_at === null)
    .map((member) => buildRow(context, member));
  const csvText = stringify(isFirstPage ? [HEADERS[language], ...rows] : rows, {
    // Without the byte order mark, Excel reads Hangul in the system's legacy encoding.
    bom: isFirstPage,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A negative balance starts with "-" but is not a formula.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
  return { csvText, nextCursor: members[pageSize]?.id ?? null };
}
