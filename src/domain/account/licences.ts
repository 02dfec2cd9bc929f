/** A library, font or text of someone else's that the app ships. */
export interface Work {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** Places in `paragraphs`. Empty for a package that names its licence without including it. */
  text: number[];
}

/** Most notices differ only in their copyright line, so each paragraph is kept once. */
export interface Licences {
  works: Work[];
  paragraphs: string[];
}
