export { FinishedScreen as default } from '../../screens/FinishedScreen';
