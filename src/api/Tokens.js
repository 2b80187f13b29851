export {keepTokens} from './token_pair';
