export { normalizeCharacters as normalizeNumerals } from '../text/foldText';
