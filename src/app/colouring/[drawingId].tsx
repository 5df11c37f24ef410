export { ColouringScreen as default } from '../../screens/ColouringScreen';
