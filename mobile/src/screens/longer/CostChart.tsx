import type { CostCurves } from '@mennyi/pricing';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useLocale } from '../../i18n';
import { seriesStyle, SIZE, SPACE, TYPE, useColors } from '../../theme';
import { chartGeometry, gridAmounts, LABEL_HEIGHT } from './chartGeometry';

const MARGIN = { top: 10, bottom: 24 };
const LONGEST_NAME = 11;
const LEAST_PLOT_HEIGHT = 140;
/** From the middle of a label to its baseline. */
const BASELINE = 4;

/** SVG can't measure text before drawing it, so this allows for wide characters. */
function roomFor(labels: string[], characterWidth: number): number {
  return SPACE.s + characterWidth * Math.max(...labels.map(label => label.length));
}

/** The text under the chart has the name in full. */
function shortName(name: string): string {
  return name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1)}…` : name;
}

export const CostChart = memo(({ curves }: { curves: CostCurves }): ReactNode => {
  const { t, number, duration } = useLocale();
  const colors = useColors();
  const [outerWidth, setOuterWidth] = useState(0);
  const left = roomFor(gridAmounts(curves).map(number), 7);
  // The last duration is centred on the plot's edge, so half of it needs room too.
  const right = Math.max(
    SIZE.control,
    roomFor(
      curves.series.map(({ provider }) => shortName(provider.source.name)),
      8,
    ),
  );
  const width = outerWidth - left - right;
  const height = Math.max(LEAST_PLOT_HEIGHT, curves.series.length * LABEL_HEIGHT);
  const outerHeight = MARGIN.top + height + MARGIN.bottom;
  const { gridLines, lines, marks, endMin } = chartGeometry(curves, width, height);

  return (
    <View
      accessible
      role="img"
      aria-label={t('longer.chart')}
      style={{ height: outerHeight }}
      onLayout={event => setOuterWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={outerWidth} height={outerHeight}>
          <G
            transform={`translate(${left} ${MARGIN.top})`}
            fontFamily={TYPE.small.fontFamily}
            fontSize={TYPE.badge.fontSize}
            fill={colors.muted}>
            {gridLines.map(({ huf, y }) => (
              <G key={huf}>
                <Line x2={width} y1={y} y2={y} stroke={colors.divider} />
                <Text x={-8} y={y + BASELINE} textAnchor="end">
                  {number(huf)}
                </Text>
              </G>
            ))}
            <Line y2={height + 6} stroke={colors.outline} />
            <Text y={height + 20} textAnchor="middle" fill={colors.text}>
              {t('longer.thisTrip')}
            </Text>
            <Line x1={width} x2={width} y1={height} y2={height + 6} stroke={colors.outline} />
            <Text x={width} y={height + 20} textAnchor="middle">
              {duration(endMin)}
            </Text>
            {lines.map(({ id, name, path, end, labelY }, at) => {
              const { color, dash } = seriesStyle(at);
              const paint = colors[color];
              return (
                <G key={id}>
                  <Path
                    d={path}
                    fill="none"
                    stroke={paint}
                    strokeWidth={2}
                    strokeDasharray={dash}
                  />
                  <Text x={end.x + 6} y={labelY + BASELINE} fill={paint}>
                    {shortName(name)}
                  </Text>
                </G>
              );
            })}
            {marks.map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={4}
                fill={colors.card}
                stroke={colors.text}
                strokeWidth={2}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
});
