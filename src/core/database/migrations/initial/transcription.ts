export const transcriptionSchema: string[] = [];
