export const NICKNAME_LENGTH = 30;
