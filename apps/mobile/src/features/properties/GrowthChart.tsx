import { daysBetween, yearOf, yearTicks, type Day, type Measurement } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Icon } from '@/components/icons/Icon';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { count, formatDay, formatNumber } from '@/core/format';
import { usePalette } from '@/core/theme';
import { useChartMarks, type MarkKind } from './chart-marks';

const HEIGHT = 148;
const MARGIN = 10;
const MARK = 18;
const YEAR_WIDTH = 44;

const MARK_NAMES: Record<MarkKind, string> = { repot: 'Repotted', prune: 'Pruned hard' };

interface Props {
  treeId: string;
  label: string;
  unit: string;
  points: readonly Measurement[];
}

/** In days, months or years, whichever reads best. */
function roughDuration(days: number): string {
  if (days < 60) return count(days, 'day');
  return days < 700
    ? count(Math.round(days / 30.44), 'month')
    : count(Math.round(days / 365.25), 'year');
}

/** Leaves out each mark that would be drawn over its neighbour. */
function spacedOut(xs: readonly number[]): number[] {
  const kept: number[] = [];
  for (const x of xs) if (kept.every((other) => Math.abs(x - other) >= MARK)) kept.push(x);
  return kept;
}

function Figure({ children }: { children: string }): ReactNode {
  return (
    <Text kind="figure" colour="secondary" centred>
      {children}
    </Text>
  );
}

export function GrowthChart({ treeId, label, unit, points }: Props): ReactNode {
  const palette = usePalette();
  const yearWidth = YEAR_WIDTH * useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);
  const marks = useChartMarks(treeId, points);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 2) return null;

  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const days = daysBetween(first.day, last.day);
  const along = (share: number, length: number): number => MARGIN + share * (length - 2 * MARGIN);
  const xOf = (day: Day): number => along(daysBetween(first.day, day) / days, width);
  const dots = points.map(({ day, value }, index) => ({
    // Values that are all of one day stand side by side.
    cx: days > 0 ? xOf(day) : along(index / (points.length - 1), width),
    cy: along(high > low ? (high - value) / (high - low) : 0.5, HEIGHT),
  }));
  const ticks = days > 0 ? yearTicks(first.day, last.day, Math.floor(width / yearWidth)) : [];
  const marked = (Object.keys(MARK_NAMES) as MarkKind[])
    .map((kind) => ({
      kind,
      // The marks of a wider span stay until the narrower one is read.
      xs: [...new Set(marks[kind])]
        .filter((day) => days > 0 && day >= first.day && day <= last.day)
        .map(xOf),
    }))
    .filter(({ xs }) => xs.length > 0);

  const size = (value: number): string => `${formatNumber(value)} ${unit}`.trim();
  const gain = Number((last.value - first.value).toFixed(6));
  const change = gain === 0 ? 'No change' : `${gain > 0 ? '+' : '−'}${size(Math.abs(gain))}`;
  const growth = days > 0 ? `${change} in ${roughDuration(days)}` : change;
  return (
    <Card>
      <Column padded gap="s">
        <Column>
          <Text kind="strong">{growth}</Text>
          <Meta>
            {days > 0 ? `${formatDay(first.day)} – ${formatDay(last.day)}` : formatDay(last.day)}
          </Meta>
        </Column>
        <Row
          gap="s"
          style={{ alignItems: 'flex-start' }}
          role="img"
          aria-label={`${label} from ${size(first.value)} on ${formatDay(first.day)} to ${size(last.value)} on ${formatDay(last.day)}`}
        >
          <Column
            style={{
              height: HEIGHT,
              justifyContent: high > low ? 'space-between' : 'center',
              alignItems: 'flex-end',
            }}
          >
            <Figure>{size(high)}</Figure>
            {high > low && <Figure>{size(low)}</Figure>}
          </Column>
          <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Svg width={width} height={HEIGHT}>
              {[MARGIN, HEIGHT - MARGIN].map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.border} />
              ))}
              {ticks.map(xOf).map((x) => (
                <Line key={x} x1={x} x2={x} y1={MARGIN} y2={HEIGHT} stroke={palette.border} />
              ))}
              <Polyline
                points={dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
                fill="none"
                stroke={palette.green}
                strokeWidth={1.5}
              />
              {dots.map((dot, index) => (
                <Circle
                  key={index}
                  {...dot}
                  r={index === dots.length - 1 ? 5 : 3}
                  fill={palette.green}
                />
              ))}
            </Svg>
            <View style={{ height: ticks.length > 0 ? yearWidth / 2 : 0 }}>
              {ticks.map((day) => (
                <View
                  key={day}
                  style={{ position: 'absolute', width: yearWidth, left: xOf(day) - yearWidth / 2 }}
                >
                  <Figure>{`${yearOf(day)}`}</Figure>
                </View>
              ))}
            </View>
            {marked.map(({ kind, xs }) => (
              <View key={kind} style={{ height: MARK + 2 }}>
                {spacedOut(xs).map((x) => (
                  <View key={x} style={{ position: 'absolute', left: x - MARK / 2 }}>
                    <Icon name={kind} size={MARK} colour="bark" />
                  </View>
                ))}
              </View>
            ))}
          </Column>
        </Row>
        {marked.length > 0 && (
          <Row gap="l" wrap>
            {marked.map(({ kind, xs }) => (
              <Row key={kind} gap="xs">
                <Icon name={kind} size={MARK} colour="bark" />
                <Meta>{`${MARK_NAMES[kind]} ${xs.length === 1 ? 'once' : count(xs.length, 'time')}`}</Meta>
              </Row>
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}
