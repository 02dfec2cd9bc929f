declare module 'opencc-js/dict/TSCharacters' {
  /** Entries parted by `|`, each a traditional character, a space and its simplified form. */
  const entries: string;
  export default entries;
}
