export {default as CoordinatesSheet} from './CoordinatesSheet';
