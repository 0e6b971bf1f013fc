export { NotFoundScreen as default } from '../screens/launch/NotFoundScreen';
