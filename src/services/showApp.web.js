import { registerRootComponent } from 'expo';

/** A turn later, so that the browser is already opening the account's files while the screens' code runs. */
export const showApp = (Root) => setTimeout(() => registerRootComponent(Root));
