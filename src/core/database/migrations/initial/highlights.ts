export const highlightsSchema: string[] = [];
