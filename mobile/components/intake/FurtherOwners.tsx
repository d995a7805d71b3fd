import { type Address, addressOf, MAX_JOINT_OWNERS } from '@mohar/domain/intake/owner';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Card, ListRow, Notice, RowGroup, SectionCard } from '@/components/common';
import { CheckboxField } from '@/components/form';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { OwnerFields } from './OwnerFields';
import { PriorityFields } from './PriorityFields';

/** What few marks need. `isFolded` keeps it to one line until it is asked for or holds an answer. */
export function FurtherOwners({ form, isFolded }: { form: IntakeForm; isFolded?: boolean }): ReactNode {
  const { control, getValues } = form;
  const { fields, append, remove, update } = useFieldArray({ control, name: 'jointOwners' });
  const isAnswered =
    useWatch({ control, name: ['isAbroad', 'claimsPriority'] }).some(Boolean) || fields.length > 0;
  const [isOpen, setOpen] = useState(!isFolded);
  if (isAnswered && !isOpen) setOpen(true);

  if (!isOpen)
    return (
      <RowGroup>
        <ListRow
          icon="people-outline"
          tone="green"
          title={say('owners.unusual')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
    );

  const copyAddress = (index: number): void =>
    update(index, { ...getValues(`jointOwners.${index}`), ...addressOf(getValues() as Address) });

  return (
    <>
      {fields.map(({ id }, index) => (
        <SectionCard
          key={id}
          stripe
          icon="people-outline"
          tone="green"
          title={say('owners.nth', { number: index + 2 })}
          hint={say('owners.nth.hint')}
        >
          <Button
            label={say('owners.sameAddress')}
            icon="copy-outline"
            variant="outlined"
            compact
            onPress={() => copyAddress(index)}
          />
          <OwnerFields form={form} type="trademark" index={index} />
          <CheckboxField
            form={form}
            name={`jointOwners.${index}.isAbroad`}
            label={say('owners.abroad', { number: index + 2 })}
          />
          <Button
            label={say('owners.remove', { number: index + 2 })}
            icon="trash-outline"
            variant="text"
            onPress={() => remove(index)}
          />
        </SectionCard>
      ))}
      <Card>
        {fields.length > 0 && <Notice title={say('owners.jointFee')} message={say('owners.jointUse')} />}
        {fields.length < MAX_JOINT_OWNERS && (
          <Button
            label={say('owners.add')}
            icon="add"
            variant="outlined"
            compact
            onPress={() => append({ applicantType: 'individual', ownerName: '' }, { shouldFocus: false })}
          />
        )}
        <CheckboxField
          form={form}
          name="isAbroad"
          label={say('owners.abroad.first', { others: fields.length })}
        />
        <PriorityFields form={form} label={say('owners.priority.ask')} />
      </Card>
    </>
  );
}
