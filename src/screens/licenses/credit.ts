export interface Credit {
  name: string;
  /** The license's name, with the attribution where the license asks for one. */
  summary: string;
  /** Indexes into `Credits.paragraphs`, which together form the license text. */
  paragraphIndexes: number[];
}

export interface Credits {
  sections: { title: string; data: Credit[] }[];
  /** Each distinct paragraph once, because most licenses differ only in their copyright line. */
  paragraphs: string[];
}
