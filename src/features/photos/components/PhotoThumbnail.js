import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePhoto, PHOTO_LABELS } from '../../../domain/photos';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../shared/theme';
import { useOpenRecord } from '../../records/useOpenRecord';
import { usePhotoFile } from '../usePhotoFile';
import { PhotoStatusBadge } from './PhotoStatusBadge';

export function PhotoThumbnail({ photo, style }) {
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const { uri, status, retryTransfer } = usePhotoFile(photo);
  const [isDisplayed, setIsDisplayed] = useState(false);

  return (
    <View style={style}>
      <Touchable
        aria-label={`Photo. ${describePhoto(photo)}`}
        aria-busy={status === 'loading' || (status === 'ready' && !isDisplayed)}
        onPress={() => openRecord('photos', photo.id)}
        style={styles.frame}
      >
        {uri ? (
          <Image
            accessibilityLabel=""
            source={uri}
            onLoad={() => setIsDisplayed(true)}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon icon={ImageIcon} color="textSecondary" />
        )}
        <View style={styles.label}>
          <AppText variant="caption" color="onPhoto" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {PHOTO_LABELS[photo.label]}
          </AppText>
        </View>
      </Touchable>
      <PhotoStatusBadge status={status} onRetry={retryTransfer} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  label: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
