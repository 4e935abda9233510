import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { selectProcedurePhotos } from '../../../domain/photos';
import { useCollection, useRecord } from '../../../services/hooks';
import { IconButton } from '../../../shared/components/IconButton';
import { useKeyboardShortcut } from '../../../shared/hooks/useKeyboardShortcut';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { spacing, ThemeProvider } from '../../../shared/theme';
import { UnavailableRecordScreen } from '../../records/components/RecordGuard';
import { PhotoDetailsPanel } from '../components/PhotoDetailsPanel';
import { PhotoGallery } from '../components/PhotoGallery';
import { PhotoStatusBadge } from '../components/PhotoStatusBadge';
import { usePhotoActions } from '../usePhotoActions';
import { usePhotoFile } from '../usePhotoFile';

function PhotoViewer({ photo }) {
  const navigation = useNavigation();
  const galleryRef = useRef(null);
  const photos = selectProcedurePhotos(useCollection('photos'), photo.procedureId);
  const photoIndex = photos.indexOf(photo);
  const { uri, status, retryTransfer } = usePhotoFile(photo);
  const actions = usePhotoActions(photo, { photoIndex, hasFile: uri !== null });

  const showPhotoAt = (index) => photos[index] && galleryRef.current.setIndex(index);
  useKeyboardShortcut('ArrowLeft', () => showPhotoAt(photoIndex - 1));
  useKeyboardShortcut('ArrowRight', () => showPhotoAt(photoIndex + 1));

  return (
    <PlainScreen
      title={`${photoIndex + 1} of ${photos.length}`}
      hasCloseButton
      isFullWidth
      headerActions={actions}
    >
      <PhotoGallery
        ref={galleryRef}
        photos={photos}
        initialIndex={photoIndex}
        onIndexChange={(index) => navigation.setParams({ photoId: photos[index].id })}
      >
        {photoIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            onPress={() => showPhotoAt(photoIndex - 1)}
            style={styles.previousButton}
          />
        )}
        {photoIndex < photos.length - 1 && (
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            onPress={() => showPhotoAt(photoIndex + 1)}
            style={styles.nextButton}
          />
        )}
        <PhotoStatusBadge status={status} onRetry={retryTransfer} />
      </PhotoGallery>
      <PhotoDetailsPanel key={photo.id} photo={photo} />
    </PlainScreen>
  );
}

export function PhotoViewerScreen({ route }) {
  const photo = useRecord('photos', route.params.photoId);
  if (!photo || photo.deleted) {
    return <UnavailableRecordScreen collection="photos" record={photo} />;
  }
  return (
    <ThemeProvider colorScheme="dark">
      <PhotoViewer photo={photo} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  previousButton: { position: 'absolute', left: spacing.sm },
  nextButton: { position: 'absolute', right: spacing.sm },
});
