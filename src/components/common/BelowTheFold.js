import { useHasPainted } from '../../hooks/useHasPainted';

/** Content that starts out of sight, and so needn't hold up the screen's first frame. */
export default function BelowTheFold({ children }) {
    return useHasPainted() ? children : null;
}
