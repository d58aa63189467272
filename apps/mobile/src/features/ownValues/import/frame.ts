export const IMPORT_FRAME = { title: 'Import values', backTo: '/labs' } as const;
