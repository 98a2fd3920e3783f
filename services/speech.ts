export interface Voice {
  identifier: string;
  /** As the system spells it, such as "pt-BR" or "iw_IL". */
  language: string;
}

/** The phone's speech engine. */
export interface Speech {
  /** The voices that speak without a connection, best first. Empty if the engine does not answer. */
  voices(): Promise<Voice[]>;
  /** Interrupts whatever is being said. Resolves when the text has been said or stopped. */
  speak(text: string, languageTag: string, voice: Voice): Promise<void>;
  stop(): Promise<void>;
}
