import { buildPickList, formatAddressLines, type Language, type Parcel, type PickLine } from '@dangol/domain';
import type { Workbook } from 'exceljs';

export interface ContactedParcel extends Parcel {
  phoneNumber: string;
}

interface SheetLayout {
  names: Record<Language, string>;
  columns: (Record<Language, string> & { width: number })[];
}

/** Keeps leading zeros when the seller edits a cell, and stops text from being read as a formula. */
const TEXT_FORMAT = '@';

const PARCEL_SHEET: SheetLayout = {
  names: { en: 'Parcels', ko: '배송 목록' },
  columns: [
    { en: 'Recipient', ko: '받는 분', width: 16 },
    { en: 'Phone', ko: '전화번호', width: 16 },
    { en: 'Postal code', ko: '우편번호', width: 12 },
    { en: 'Address', ko: '주소', width: 52 },
    { en: 'Items', ko: '품목명', width: 52 },
    { en: 'Quantity', ko: '수량', width: 10 },
    { en: 'Order numbers', ko: '주문번호', width: 20 },
  ],
};

const PICK_LIST_SHEET: SheetLayout = {
  names: { en: 'Pick list', ko: '피킹 리스트' },
  columns: [
    { en: 'Product', ko: '상품', width: 40 },
    { en: 'Option', ko: '옵션', width: 24 },
    { en: 'Quantity', ko: '수량', width: 10 },
  ],
};

function formatPickLine({ name, optionLabel, quantity }: PickLine): string {
  return `${name}${optionLabel ? ` (${optionLabel})` : ''} × ${quantity}`;
}

function buildParcelRow({ address, phoneNumber, items, orderNumbers }: ContactedParcel): string[] {
  return [
    address.recipientName,
    phoneNumber,
    address.postalCode,
    formatAddressLines(address),
    buildPickList(items).map(formatPickLine).join(', '),
    String(items.reduce((quantity, item) => quantity + item.qty, 0)),
    orderNumbers.join(', '),
  ];
}

function addSheet(workbook: Workbook, layout: SheetLayout, language: Language, rows: string[][]): void {
  const sheet = workbook.addWorksheet(layout.names[language], { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = layout.columns.map((column) => ({
    header: column[language],
    width: column.width,
    style: { numFmt: TEXT_FORMAT },
  }));
  sheet.getRow(1).font = { bold: true };
  sheet.addRows(rows);
}

export async function buildCourierWorkbook(
  parcels: readonly ContactedParcel[],
  language: Language,
): Promise<Buffer> {
  // Loaded on demand, so that other requests' cold starts do not pay for it.
  const { default: excel } = await import('exceljs');
  const workbook = new excel.Workbook();
  const pickLines = buildPickList(parcels.flatMap((parcel) => parcel.items));
  addSheet(workbook, PARCEL_SHEET, language, parcels.map(buildParcelRow));
  addSheet(
    workbook,
    PICK_LIST_SHEET,
    language,
    pickLines.map(({ name, optionLabel, quantity }) => [name, optionLabel ?? '', String(quantity)]),
  );
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
