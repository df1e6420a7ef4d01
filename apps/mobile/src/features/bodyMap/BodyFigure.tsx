import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { BodyRegion } from './bodyRegions';
import { FIGURE_BOUNDS, FIGURE_PARTS, type FigureView } from './figureGeometry';

type Props = { view: FigureView; regions: readonly BodyRegion[]; scale?: number };

/** Draws one view of the body, with `regions` filled. It is decorative: name them in text. */
export function BodyFigure({ view, regions, scale = 1 }: Props): ReactNode {
  const { colors } = useTheme();
  const { x, y, width, height } = FIGURE_BOUNDS;

  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`${x} ${y} ${width} ${height}`}
    >
      {FIGURE_PARTS[view].flatMap(({ region, path, xScales }) => {
        const isSelected = regions.includes(region);
        return xScales.map((xScale) => (
          <Path
            key={`${region} ${xScale}`}
            d={path}
            transform={`scale(${xScale} 1)`}
            fill={isSelected ? colors.accent : colors.border}
            stroke={isSelected ? colors.accent : colors.borderStrong}
            strokeLinejoin="round"
          />
        ));
      })}
    </Svg>
  );
}
