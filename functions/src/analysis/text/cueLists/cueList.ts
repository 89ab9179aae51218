/** Each kind is a list of regular expression alternatives, matched as whole words. */
export interface CueList {
  /** Hesitation sounds, which are removed wherever they occur. */
  filler: string;
  /** Discourse markers, which are removed from the start of a sentence. */
  opener: string;
  /** Announces a new topic. */
  transition: string;
  /** Marks a definition, a goal or a decision. */
  emphasis: string;
  /** Marks a reason or a conclusion. */
  reasoning: string;
  /** The speaker takes on a task. */
  commitment: string;
  /** Greetings and thanks. */
  courtesy: string;
}
