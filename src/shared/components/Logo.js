import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../theme';

export function Logo({ size }) {
  const { indigo, lavender, mint, white } = BRAND_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width="100" height="100" rx="26" fill={white} />
      <Rect
        x="22"
        y="18"
        width="46"
        height="60"
        rx="8"
        fill={lavender}
        transform="rotate(-9 45 48)"
      />
      <Rect x="31" y="22" width="47" height="60" rx="8" fill={indigo} />
      <Path d="M54.5 33v19M45 42.5h19" stroke={mint} strokeWidth="6.5" strokeLinecap="round" />
      <Path d="M42 62h25M42 70.5h16" stroke={white} strokeWidth="4" strokeLinecap="round" />
    </Svg>
  );
}
