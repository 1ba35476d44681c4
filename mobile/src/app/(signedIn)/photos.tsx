export { PhotoViewerScreen as default } from '@/screens/PhotoViewerScreen';
