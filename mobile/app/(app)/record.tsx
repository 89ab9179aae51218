export { RecorderScreen as default } from '../../features/recorder/RecorderScreen';
