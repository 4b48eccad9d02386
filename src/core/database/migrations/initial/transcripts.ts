export const transcriptsSchema: string[] = [];
