export { PhotoScreen as default } from '../screens/PhotoScreen';
