import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks';
import { AppText } from './AppText';
import { Row } from './Layout';

// A guinzé: a twisted iron bar with a crosspiece at one end and a blade at the
// other. assets/icon.svg draws the same path.
const GUINZE_PATH =
  'M32 20H68M50 20C66 30 34 38 50 48C66 58 34 62 50 72M50 20C34 30 66 38 50 48C34 58 66 62 50 72M50 72L38 82H62Z';

export function Wordmark(): ReactElement {
  const palette = usePalette();
  return (
    <Row gap="md">
      <Svg aria-hidden width={40} height={40} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={palette.accent} />
        <Path
          d={GUINZE_PATH}
          fill="none"
          stroke={palette.onFill}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="title">Guinzé</AppText>
    </Row>
  );
}
