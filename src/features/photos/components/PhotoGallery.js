import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { describePhoto } from '../../../domain/photos';
import { Icon } from '../../../shared/components/Icon';
import { createThemedStyles } from '../../../shared/theme';
import { usePhotoFile } from '../usePhotoFile';

function GalleryPhoto({ photo, containerSize }) {
  const { uri } = usePhotoFile(photo);
  if (!uri) return <Icon icon={ImageIcon} color="textSecondary" size={48} />;
  return (
    <Image
      accessible
      accessibilityLabel={describePhoto(photo)}
      source={uri}
      cachePolicy="memory"
      allowDownscaling={false}
      style={fitContainer(photo.width / photo.height, containerSize)}
    />
  );
}

/** Shows `photos` one at a time, with swiping, and pinch and double-tap zoom. */
export function PhotoGallery({ ref, photos, initialIndex, onIndexChange, children }) {
  const styles = useStyles();
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>
        <Gallery
          // The gallery tracks an index, which points to another photo once the list changes.
          key={photos.map(({ id }) => id).join()}
          ref={ref}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => <GalleryPhoto photo={photo} containerSize={containerSize} />}
          onIndexChange={onIndexChange}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
}));
