export interface Voice {
  identifier: string;
  /** As the system spells it, such as "pt-BR" or "iw_IL". */
  language: string;
}

/** The phone's speech engine. */
export interface Speech {
  voices(): Promise<Voice[]>;
  speak(text: string, voice: Voice): Promise<void>;
}
