export const ANALYTICS_TABLES = ``;
