import { daysBetween, fromCentimetres, type Measurement } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatDay } from '@/core/format';
import { usePalette } from '@/core/theme';
import { useFormats } from '@/stores/formats';

const HEIGHT = 132;
const MARGIN = 6;

export function GrowthChart({
  label,
  points,
}: {
  label: string;
  points: readonly Measurement[];
}): ReactNode {
  const palette = usePalette();
  const { units, number } = useFormats();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 2) return null;

  const sizes = points.map(({ cm }) => cm);
  const [low, high] = [Math.min(...sizes), Math.max(...sizes)];
  const days = daysBetween(first.date, last.date);
  const along = (share: number, length: number): number => MARGIN + share * (length - 2 * MARGIN);
  const dots = points.map(({ date, cm }, index) => ({
    // Values of one day stand side by side.
    cx: along(days > 0 ? daysBetween(first.date, date) / days : index / (points.length - 1), width),
    cy: along(high > low ? (high - cm) / (high - low) : 0.5, HEIGHT),
  }));
  const size = (cm: number): string => `${number(fromCentimetres(cm, units))} ${units}`;
  const figure = (text: string): ReactNode => (
    <Text kind="figure" colour="secondary">
      {text}
    </Text>
  );
  return (
    <Card
      role="img"
      aria-label={`${label} from ${size(first.cm)} on ${formatDay(first.date)} to ${size(last.cm)} on ${formatDay(last.date)}`}
    >
      <Column padded gap="xs">
        <Row gap="s">
          <Column style={{ height: HEIGHT + 8, justifyContent: 'space-between' }}>
            {figure(size(high))}
            {figure(size(low))}
          </Column>
          <View
            style={{ flex: 1, height: HEIGHT }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Svg width={width} height={HEIGHT}>
              {[MARGIN, HEIGHT - MARGIN].map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.border} />
              ))}
              <Polyline
                points={dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
                fill="none"
                stroke={palette.green}
                strokeWidth={1.5}
              />
              {dots.map((dot, index) => (
                <Circle key={index} {...dot} r={3.5} fill={palette.green} />
              ))}
            </Svg>
          </View>
        </Row>
        <Row wrap style={{ justifyContent: 'space-between' }}>
          {figure(formatDay(first.date))}
          {figure(formatDay(last.date))}
        </Row>
      </Column>
    </Card>
  );
}
