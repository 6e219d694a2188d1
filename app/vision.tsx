export { VisionScreen as default } from '@/screens/vision/VisionScreen';
