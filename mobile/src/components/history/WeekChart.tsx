import type { WeekFigures } from '@companion/core/rules/weekly';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/design-system/type';
import { useTheme } from '@/hooks/ui/useTheme';
import { plural } from '@/utils/plural';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const COLUMN = 40;
const BASELINE = 78;
const TALLEST = 56;
/** A single urge should not tower over its week. */
const LEAST_SCALE = 3;

/** Every bar has one calm colour: logging more urges is never shown as doing worse. */
export function WeekChart({ days }: Pick<WeekFigures, 'days'>): ReactElement {
  const { sea, line, ink, muted } = useTheme();
  const scale = Math.max(LEAST_SCALE, ...days.map(({ count }) => count));
  const inWords = days
    .map(({ count }, day) => `${WEEKDAYS[day]} ${plural(count, 'urge')}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={inWords}>
      <Svg width="100%" height={104} viewBox={`0 0 ${7 * COLUMN} 100`}>
        {days.map(({ date, count }, day) => {
          const middle = (day + 0.5) * COLUMN;
          const height = Math.max(4, (count / scale) * TALLEST);
          const label = {
            x: middle,
            textAnchor: 'middle',
            fontFamily: FONTS.body,
            fontSize: 14,
          } as const;
          return (
            <G key={date}>
              <Rect
                x={middle - 11}
                y={BASELINE - height}
                width={22}
                height={height}
                rx={Math.min(6, height / 2)}
                fill={count ? sea : line}
              />
              {count > 0 && (
                <SvgText {...label} y={BASELINE - height - 5} fill={ink}>
                  {count}
                </SvgText>
              )}
              <SvgText {...label} y={BASELINE + 18} fill={muted}>
                {WEEKDAYS[day]?.slice(0, 3)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
