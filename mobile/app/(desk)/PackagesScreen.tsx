import type { Package } from '@mohar/domain/catalogue/contract';
import type { GrantKind, ServiceType } from '@mohar/domain/catalogue/kinds';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import {
  call,
  catalogueApi,
  formatRupees,
  GRANT_VARIANTS,
  newId,
  SERVICE_LOOKS,
  servicesFor,
  StatusChip,
} from '@/components/desk/kit';
import { askFor, type Field } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { change } from '@/components/desk/requests';
import { translationFields } from '@/components/desk/translationFields';
import { serviceName } from '@/components/desk/words';

const tierName = (tier: string): string =>
  tier === 'small' ? 'Individuals, startups and small enterprises' : 'Other applicants';

function variantsUnder(service: ServiceType, grants: GrantKind): string[] {
  return (GRANT_VARIANTS[grants] ?? []).filter((variant) => servicesFor(grants, variant).includes(service));
}

const TEXTS = {
  name: 'Name',
  audience: 'Whom it is for',
  inclusions: { label: 'Includes', hint: 'One to a line.' },
  exclusions: { label: 'Leaves out', hint: 'One to a line.' },
};

const { name: NAME, ...DESCRIPTION } = TEXTS;

const FIELDS = {
  name: NAME,
  priceInr: { label: 'Price', hint: 'With the government fee and GST.' },
  govFeeInr: 'Government fee',
  ...DESCRIPTION,
  grants: {
    label: 'What it buys',
    among: ({ serviceType }) =>
      (Object.keys(GRANT_VARIANTS) as GrantKind[]).filter(
        (grants) => variantsUnder(serviceType, grants).length > 0,
      ),
  },
  variant: {
    label: 'Kind',
    when: ({ grants }) => Boolean(grants),
    among: ({ serviceType, grants }) => variantsUnder(serviceType, grants),
  },
  feeTier: {
    label: 'Applicants',
    hint: 'Needed where the government fee depends on who applies.',
    wordOption: tierName,
  },
  feeBand: { label: 'Patent years', required: true, when: ({ variant }) => variant === 'unpaid_year' },
  covers: 'Later steps that it pays for',
  active: 'On sale',
  ...translationFields(TEXTS),
} satisfies Record<string, string | Field>;

function add(values: Partial<Package>): void {
  askFor(catalogueApi.add, {
    title: 'Add a package',
    fields: FIELDS,
    values: { ...values, id: newId() },
    submitLabel: 'Add',
    done: 'The package is added',
  });
}

function edit(offer: Package): void {
  askFor(catalogueApi.edit, {
    params: { packageId: offer.id },
    title: offer.name,
    message:
      'Orders already placed keep their terms. If you reword some English, reword its Hindi too, or Hindi readers will see the English.',
    fields: FIELDS,
    values: offer,
    onlyEdited: true,
    done: 'The package is saved',
  });
}

function toggleSale({ id, name, active }: Package): Promise<void> {
  return change(
    call(catalogueApi.edit, { params: { packageId: id }, body: { active: !active } }),
    `${name} is ${active ? 'off' : 'on'} sale`,
  );
}

export function PackagesScreen(): ReactNode {
  return (
    <DeskPage subtitle="What you sell, and for how much">
      {(Object.keys(SERVICE_LOOKS) as ServiceType[]).map((service) => (
        <Tab
          key={service}
          name={service}
          label={serviceName(service)}
          action={{ label: 'Add a package', onPress: () => add({ serviceType: service, active: true }) }}
        >
          <Records
            from={catalogueApi.listAll}
            query={{ service, limit: 100 }}
            columns={{
              Package: ({ name, audience }) => [name, audience],
              Price: ({ priceInr, govFeeInr }) => [
                formatRupees(priceInr),
                govFeeInr > 0 && `${formatRupees(govFeeInr)} government fee`,
              ],
              State: ({ active }) => (
                <StatusChip label={active ? 'On sale' : 'Off sale'} tone={active ? 'green' : 'grey'} />
              ),
            }}
            actions={(offer) => [
              { label: 'Edit', onPress: () => edit(offer) },
              { label: 'Add one like it', onPress: () => add({ ...offer, name: '', translations: {} }) },
              { label: offer.active ? 'Take off sale' : 'Put on sale', onPress: () => toggleSale(offer) },
            ]}
            empty={['Nothing is sold here', 'Add a package to offer this service.']}
          />
        </Tab>
      ))}
    </DeskPage>
  );
}
