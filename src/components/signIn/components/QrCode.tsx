import { create as createQrCode } from 'qrcode';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { QR_COLORS } from '../../../App.styles';

const QUIET_ZONE_MODULE_COUNT = 2;

interface QrCodeProps {
  value: string;
  size: number;
}

export function QrCode({ value, size }: QrCodeProps): ReactElement {
  const { modules } = createQrCode(value);
  const side = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  const squares = Array.from(modules.data, (isDark, index) => {
    const x = (index % modules.size) + QUIET_ZONE_MODULE_COUNT;
    const y = Math.floor(index / modules.size) + QUIET_ZONE_MODULE_COUNT;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} fill={QR_COLORS.background} />
      <Path d={squares.join('')} fill={QR_COLORS.foreground} />
    </Svg>
  );
}
