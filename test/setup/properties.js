import fc from 'fast-check';
import { SEED } from '../support/effort';

fc.configureGlobal({ seed: SEED });
