/** One moment of a script, with several ways to say it. A session reads one of them. */
export interface Beat {
  title: string;
  lines: readonly string[];
}

export interface Script {
  opening: readonly Beat[];
  /** Any of these lines can follow any other, so each must stand alone. */
  middle: { title: string; lines: readonly string[]; forThisUrge: readonly string[] };
  close: readonly Beat[];
}
