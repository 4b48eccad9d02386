export interface TranslationTables {
  translations: {
    id: string;
    mode: 'text' | 'voice';
    /** A code of the translation languages, as is `to`. */
    from: string;
    to: string;
    input: string;
    output: string;
    createdAt: number;
  };
}
