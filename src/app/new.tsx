export { NewDesignScreen as default } from '../screens/newDesign/NewDesignScreen';
