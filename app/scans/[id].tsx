export { ScanViewerScreen as default } from '@/screens/scanViewer/ScanViewerScreen';
