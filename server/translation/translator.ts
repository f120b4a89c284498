export type Translator = {
  languages: () => Promise<string[]>;
  translate: (text: string, source: string, target: string) => Promise<string>;
};
