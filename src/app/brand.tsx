export { BrandScreen as default } from '../screens/brand/BrandScreen';
