import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { AppText } from './AppText';

export function Avatar({ initials, size = 48, isFilled = false, tone = 'accent' }) {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors[tone] : colors[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color={isFilled ? 'onAccent' : tone}
        allowFontScaling={false}
        style={{ fontSize: size / 3 }}
      >
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
