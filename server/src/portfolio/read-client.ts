import { clientDetails } from '@mohar/domain/clients/contract';
import { toLatinDigits } from '@mohar/domain/india/digits';
import { parseMobileNumber } from '@mohar/domain/india/phone';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { Cells } from './read-row';

export interface ListedClient {
  name: string;
  contactName: string;
  phone: string | null;
  email: string | null;
  /** Why a number that the row gives was not taken. */
  doubt: Phrase | null;
}

const BETWEEN_NUMBERS = /[,;/|&:\n]|\p{L}[\p{L}.)]*|(?<=\d{10})\s+/u;
const EMAIL = /[^\s,;/<>():]+@[^\s,;/<>()]+/;
const AS_SPREADSHEET_NUMBER = /^'|\.0+$|(?<=^[\d,]{1,14}),(?=\d{2,3}(,|$))/g;

function oneLine(cell: string): string {
  return cell.slice(0, 200).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
}

/** A contact cell may hold a name, several numbers and an address. The first mobile number and address are taken. */
export function readClient(cells: Cells): ListedClient {
  const numbers = toLatinDigits(cells.phone.slice(0, 200))
    .normalize('NFKC')
    .replace(EMAIL, ';')
    .replace(AS_SPREADSHEET_NUMBER, '');
  const phone = numbers.split(BETWEEN_NUMBERS).map(parseMobileNumber).find(Boolean) ?? null;
  const email = EMAIL.exec(cells.email.slice(0, 400))?.[0].toLowerCase();
  const name = oneLine(cells.client);
  return {
    name,
    contactName: oneLine(cells.contactName),
    phone,
    email: email && clientDetails.isValidSync({ name, email }) ? email : null,
    doubt:
      !phone && /\p{Nd}/u.test(numbers)
        ? phrase('portfolio.notMobile', { cell: cells.phone.slice(0, 40) })
        : null,
  };
}
