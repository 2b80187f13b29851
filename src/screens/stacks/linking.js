// On a phone no link leads to a screen.
export const linking = undefined;
