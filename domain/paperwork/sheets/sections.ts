import { type Day, formatDay } from '../../india/dates';
import { formatRupees } from '../../india/money';
import type { KnownOwner } from '../../intake/owner';
import type { SheetSection } from '../contract';
import type { Filing } from '../filing';

export type Entry = [label: string, value: string | null | undefined];

export function section(title: string, entries: Entry[]): SheetSection {
  return { title, entries: entries.flatMap(([label, value]) => (value ? { label, value } : [])) };
}

/** As the offices' portals take dates. */
export function portalDay(day: Day | null | undefined): string | null {
  return day ? formatDay(day, 'DD/MM/YYYY') : null;
}

function contactEntries({ phone, email }: Filing['client']): Entry[] {
  return [
    ['Mobile', phone.slice(-10)],
    ['E-mail', email],
  ];
}

export function feeEntry({ govFeePaise }: Filing): Entry {
  return ['Government fee collected', formatRupees(govFeePaise)];
}

export function ownerEntries({ ownerName, address, city, state, pin, country }: KnownOwner): Entry[] {
  return [
    ['Name', ownerName],
    ['Address', `${address}, ${city}`],
    ['State', state],
    [country ? 'Postal code' : 'PIN code', pin],
    ['Country', country ?? 'India'],
  ];
}

export function applicantEntries({ intake, client }: Filing): Entry[] {
  return [...ownerEntries(intake), ...contactEntries(client)];
}

export function agentSection({ agent }: Pick<Filing, 'agent'>): SheetSection {
  return section('Agent and address for service', [
    ['Name', agent.name],
    ['Capacity and number', agent.credential],
    ['Address', agent.address],
    ...contactEntries(agent),
  ]);
}
