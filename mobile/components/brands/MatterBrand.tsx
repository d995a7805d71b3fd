import { brandsApi } from '@mohar/domain/brands/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { FormSheet, TextField } from '@/components/form';
import { MatterRow } from '@/components/matters/MatterRows';
import { useRegroupMark } from '@/hooks/useBrands';
import { navigate } from '@/lib/navigation/navigate';

/** Leads an owner from a mark to its brand. */
export function MatterBrand({ matter: { id: matterId, brandKey } }: { matter: MatterDetail }): ReactNode {
  if (!brandKey) return null;
  return (
    <MatterRow
      icon="grid-outline"
      tone="orange"
      title={say('brands.open')}
      onPress={() => navigate('Brand', { matterId })}
    />
  );
}

export function MoveToBrand({
  matter: { id: matterId, brandKey, brandName },
}: {
  matter: MatterDetail;
}): ReactNode {
  const regroup = useRegroupMark();
  const [isMoving, setMoving] = useState(false);
  if (!brandKey) return null;
  return (
    <>
      <MatterRow
        icon="git-merge-outline"
        tone="grey"
        title={say('brands.regroup')}
        onPress={() => setMoving(true)}
      />
      {isMoving && (
        <FormSheet
          title={say('brands.regroup')}
          message={say('brands.regroup.message')}
          submitLabel={say('common.save')}
          schema={brandsApi.regroup.body}
          defaultValues={{ name: brandName }}
          onSubmit={(body) => regroup.mutateAsync({ params: { matterId }, body })}
          onClose={() => setMoving(false)}
        >
          {(form) => (
            <TextField
              form={form}
              name="name"
              label={say('brands.title')}
              hint={say('brands.regroup.hint')}
              optional
            />
          )}
        </FormSheet>
      )}
    </>
  );
}
