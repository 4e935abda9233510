import Camera from 'lucide-react-native/icons/camera';
import { ActivityIndicator, ScrollView } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import { selectProcedurePhotos } from '../../../domain/photos';
import { useCollection } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { Touchable } from '../../../shared/components/Touchable';
import { useIsWideLayout } from '../../../shared/hooks/useIsWideLayout';
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../../shared/theme';
import { useAddPhotos } from '../useAddPhotos';
import { PhotoThumbnail } from './PhotoThumbnail';

function AddPhotoButton({ procedureId, photoCount }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isAdding, showSourceChooser } = useAddPhotos(procedureId);
  return (
    <Touchable
      aria-label="Add photo"
      isDisabled={isAdding || photoCount >= MAX_PHOTO_COUNT}
      onPress={showSourceChooser}
      style={styles.addButton}
    >
      {isAdding ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon icon={Camera} />}
      <AppText variant="caption" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Add photo
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {photoCount === 0 ? 'Back table or Mayo stand' : `${photoCount} of ${MAX_PHOTO_COUNT}`}
      </AppText>
    </Touchable>
  );
}

export function PhotoStrip({ procedureId, isReadOnly = false }) {
  const styles = useStyles();
  const hasLargeThumbnails = useIsWideLayout() || isReadOnly;
  const photos = selectProcedurePhotos(useCollection('photos'), procedureId);
  const excessCount = photos.length - MAX_PHOTO_COUNT;
  if (isReadOnly && photos.length === 0) return null;

  return (
    <>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
        {photos.map((photo) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            style={hasLargeThumbnails ? styles.largeThumbnail : styles.thumbnail}
          />
        ))}
        {!isReadOnly && <AddPhotoButton procedureId={procedureId} photoCount={photos.length} />}
      </ScrollView>
      {!isReadOnly && excessCount > 0 && (
        <Notice
          tone="warning"
          title={`This card has ${photos.length} photos.`}
          message={`They were added on different devices. Remove ${excessCount} to get back to ${MAX_PHOTO_COUNT}.`}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: 126, height: 94 },
  largeThumbnail: { width: 174, height: 128 },
  addButton: {
    flexGrow: 1,
    minWidth: 88,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
