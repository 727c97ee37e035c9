export {default as SourceSettings} from './SourceSettings';
