import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const photoRoutes = [
  {
    name: 'PhotoViewer',
    path: 'photos/:photoId',
    isDialog: true,
    isFullScreen: true,
    component: PhotoViewerScreen,
  },
];
