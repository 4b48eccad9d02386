export const modelsSchema: string[] = [];
