export const translationSchema: string[] = [];
