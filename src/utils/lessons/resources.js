/** Only web links open: another scheme could start a call or run a script. */
export const linkIn = (resource) => /\bhttps?:\/\/[^\s<>"]*[^\s<>".,;]/i.exec(resource)?.[0];

export const thingsToBring = ({ resources }) => resources.filter((resource) => !linkIn(resource));
