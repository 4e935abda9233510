import { AppText } from '../components/AppText';
import { MAX_COMPACT_FONT_SCALE } from '../theme';

export function ScreenTitle(props) {
  return (
    <AppText
      role="heading"
      aria-level={1}
      variant="title"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
