import { PALETTES } from '../../theme/palettes';
import { loadOnce } from '../loadOnce';

export const loadDeckBuilder = loadOnce(() => import('./buildDeck'));

export const deckBytes = async (material) => (await loadDeckBuilder()).buildDeck(material, PALETTES.light);
