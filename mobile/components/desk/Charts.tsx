import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import { type Figures, HOUR_BANDS, PROMISED_HOURS } from '@mohar/domain/operations/desk-contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect, Text } from 'react-native-svg';
import { fonts } from '@/constants/fonts';
import { AppText, counted, formatRupees, Row, SectionCard, SERVICE_LOOKS, Stack, useTheme } from './kit';
import { serviceName } from './words';

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const RING = { size: 176, radius: 76, width: 20, gap: 2 };

export function RevenueChart({ revenue }: Pick<Figures, 'revenue'>): ReactNode {
  const { colors, tones } = useTheme();
  const fees = revenue.map(({ feesInr }) => feesInr);
  const around = 2 * Math.PI * RING.radius;
  const arcOf = (paise: number): number => (around * paise) / (sum(fees) || 1);
  const inkOf = (service: string): string => tones[SERVICE_LOOKS[service as ServiceType].tone].ink;
  const middle = RING.size / 2;
  const ring = { cx: middle, cy: middle, r: RING.radius, strokeWidth: RING.width, fill: 'none' };
  return (
    <SectionCard
      title="Revenue by service"
      icon="rupee"
      tone="green"
      hint="With GST, less government fees and refunds"
    >
      <Row gap="xl" justify="center" wrap>
        <View style={styles.ring}>
          <Svg aria-hidden width={RING.size} height={RING.size} style={styles.fromTop}>
            <Circle {...ring} stroke={colors.divider} />
            {revenue.map(({ service, feesInr }, at) => (
              <Circle
                key={service}
                {...ring}
                stroke={inkOf(service)}
                strokeDasharray={`${Math.max(0, arcOf(feesInr) - RING.gap)} ${around}`}
                strokeDashoffset={-arcOf(sum(fees.slice(0, at)))}
              />
            ))}
          </Svg>
          <AppText variant="subheading" weight="bold">
            {formatRupees(sum(fees))}
          </AppText>
          <AppText variant="caption">{counted(sum(revenue.map(({ orders }) => orders)), 'order')}</AppText>
        </View>
        <Stack style={styles.legend}>
          {revenue.map(({ service, orders, feesInr }) => (
            <Row key={service} gap="sm">
              <View style={[styles.key, { backgroundColor: inkOf(service) }]} />
              <AppText variant="small" grow>{`${serviceName(service)} (${orders})`}</AppText>
              <AppText variant="small" weight="semibold">
                {formatRupees(feesInr)}
              </AppText>
            </Row>
          ))}
          {revenue.length === 0 && <AppText color="muted">Nothing was paid in this period.</AppText>}
        </Stack>
      </Row>
    </SectionCard>
  );
}

export function LoadChart({ loads }: { loads: NonNullable<Figures['loads']> }): ReactNode {
  const { colors, tones } = useTheme();
  const most = loads[0]?.activeMatters || 1;
  return (
    <SectionCard
      title="Each expert’s load"
      icon="people"
      tone="violet"
      hint="Active matters today, the busiest first"
    >
      {loads.map(({ id, name, activeMatters, takesNewWork }) => (
        <Stack key={id} gap="xs">
          <Row>
            <AppText variant="small" grow>
              {takesNewWork ? name : `${name} (takes no new work)`}
            </AppText>
            <AppText variant="small" weight="semibold">
              {activeMatters}
            </AppText>
          </Row>
          <Svg aria-hidden width="100%" height={10}>
            <Rect width="100%" height={10} rx={5} fill={colors.divider} />
            <Rect
              width={`${(100 * activeMatters) / most}%`}
              height={10}
              rx={5}
              fill={tones[takesNewWork ? 'violet' : 'grey'].ink}
            />
          </Svg>
        </Stack>
      ))}
    </SectionCard>
  );
}

const PLOT = { top: 40, floor: 152, height: 176 };
const BAND_NAMES = [
  ...HOUR_BANDS.map((most, at) => `${HOUR_BANDS[at - 1] ?? 0}–${most}`),
  `${HOUR_BANDS.at(-1)}+`,
];
const BANDS_IN_TIME = HOUR_BANDS.indexOf(PROMISED_HOURS) + 1;

export function FilingChart({ bands, medianHours }: { bands: number[]; medianHours: number }): ReactNode {
  const { colors, tones } = useTheme();
  const across = (bandsBefore: number): string => `${(100 * bandsBefore) / bands.length}%`;
  const lettering = {
    fontFamily: fonts.medium,
    fontSize: 12,
    textAnchor: 'middle',
    fill: colors.body,
  } as const;
  const promise = across(BANDS_IN_TIME);
  return (
    <SectionCard
      title="Hours from payment to filing"
      icon="stopwatch"
      tone="orange"
      hint={`${sum(bands.slice(0, BANDS_IN_TIME))} of ${counted(sum(bands), 'trademark')} filed in time, typically in ${counted(Math.round(medianHours), 'hour')}`}
    >
      <View role="img" aria-label={bands.map((count, at) => `${BAND_NAMES[at]} hours: ${count}`).join(', ')}>
        <Svg aria-hidden width="100%" height={PLOT.height}>
          {bands.flatMap((count, at) => {
            const height = Math.max(2, ((PLOT.floor - PLOT.top) * count) / Math.max(1, ...bands));
            const ink = count === 0 ? colors.divider : tones[at < BANDS_IN_TIME ? 'green' : 'orange'].ink;
            return [
              <Rect
                key={`bar${at}`}
                x={across(at + 0.2)}
                y={PLOT.floor - height}
                width={across(0.6)}
                height={height}
                rx={5}
                fill={ink}
              />,
              <Text key={`count${at}`} {...lettering} x={across(at + 0.5)} y={PLOT.floor - height - 6}>
                {count}
              </Text>,
              <Text key={`band${at}`} {...lettering} x={across(at + 0.5)} y={PLOT.height - 4}>
                {BAND_NAMES[at]}
              </Text>,
            ];
          })}
          <Line
            x1={promise}
            x2={promise}
            y1={18}
            y2={PLOT.floor}
            stroke={colors.body}
            strokeDasharray="4 4"
          />
          <Text {...lettering} x={promise} y={12}>{`Promised: ${PROMISED_HOURS} hours`}</Text>
        </Svg>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING.size, height: RING.size, alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flex: 1, minWidth: 200 },
  key: { width: 10, height: 10, borderRadius: 3 },
});
