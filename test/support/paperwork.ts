import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { expect } from 'vitest';
import { textOf } from './pdf';

export async function printed(server, person, { id }, printout) {
  const { url } = await person.call(paperworkApi.printoutLink, { params: { matterId: id, printout } });
  const response = await fetch(server.url + url);
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return textOf(new Uint8Array(await response.arrayBuffer()));
}

export async function sheetOf({ expert, params }) {
  const { sections } = await expert.call(paperworkApi.filingSheet, { params });
  return Object.fromEntries(
    sections.map(({ title, entries }) => [
      title,
      Object.fromEntries(entries.map(({ label, value }) => [label, value])),
    ]),
  );
}
