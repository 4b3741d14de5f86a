import type { OpenMemoryDatabase } from './sqlDriver';

export function loadMemorySqlite(): Promise<OpenMemoryDatabase>;
