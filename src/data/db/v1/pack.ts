export const PACK_TABLES = ``;
