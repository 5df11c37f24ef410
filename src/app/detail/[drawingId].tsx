export { DetailScreen as default } from '../../screens/DetailScreen';
