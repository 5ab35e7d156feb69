export const mapExport = {} as const;
