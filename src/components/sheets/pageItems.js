import { PAGE_OUTPUTS } from '../../services/sharing';

/** Menu items that print or share the page which `build` makes. */
export const pageItems = (what, build) =>
    PAGE_OUTPUTS.map(({ icon, labelFor, send }) => ({
        icon,
        label: labelFor(what),
        onPress: async () => send(await build()),
    }));
