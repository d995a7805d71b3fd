import type { Brand } from '@mohar/domain/brands/contract';
import { describeSize } from '@mohar/domain/brands/wording';
import { isUnderWay } from '@mohar/domain/matters/status';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { BrandAbroad } from '@/components/abroad/BrandAbroad';
import { BrandGaps } from '@/components/brands/BrandGaps';
import { BrandDates, BrandWatches } from '@/components/brands/BrandUpkeep';
import { ClassCards } from '@/components/brands/ClassCards';
import { AppText, Columns, Grid, hasUsableData, QueryState, Screen, Stack } from '@/components/common';
import { useBrand } from '@/hooks/useBrands';
import type { ScreenProps } from '@/lib/navigation/screens';

function Figures({ brand: { marks, gaps } }: { brand: Brand }): ReactNode {
  const figures = [
    ['registered', marks.filter(({ status }) => status === 'registered').length],
    ['pending', marks.filter(isUnderWay).length],
    ['gaps', gaps.length],
  ] as const;
  return (
    <Grid minWidth={80}>
      {figures.map(([name, count]) => (
        <Stack key={name} gap="xxs" align="center">
          <AppText variant="figure" weight="bold">
            {count}
          </AppText>
          <AppText variant="caption">{say(`brands.figure.${name}`)}</AppText>
        </Stack>
      ))}
    </Grid>
  );
}

export default function BrandScreen({ route }: ScreenProps<'Brand'>): ReactNode {
  const query = useBrand(route.params.matterId);
  const data = hasUsableData(query) ? query.data : undefined;
  return (
    <Screen
      title={data?.name ?? say('brands.title')}
      subtitle={data && describeSize(data.marks)}
      overlap={data && <Figures brand={data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(brand) => (
          <Columns
            main={
              <>
                <ClassCards brand={brand} />
                <BrandAbroad brand={brand} />
              </>
            }
            side={
              <>
                <BrandDates brand={brand} />
                <BrandGaps brand={brand} />
                <BrandWatches brand={brand} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
